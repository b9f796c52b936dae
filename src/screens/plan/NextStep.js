import { useNavigation } from "@react-navigation/native";

import RepairHeadline from "../../components/Cards/RepairHeadline";
import Banner from "../../components/Common/Banner";
import Button from "../../components/Common/Button";
import EmptyState from "../../components/Common/EmptyState";
import Tappable from "../../components/Common/Tappable";
import { startWork } from "../../features/actions/oneTapActions";
import { t } from "../../i18n";

export default function NextStep({ repair, today, onMarkDone }) {
  const navigation = useNavigation();

  if (!repair) {
    return (
      <Banner>
        <EmptyState icon="home" message={t("plan.empty")} />
      </Banner>
    );
  }

  const isStarted = repair.status === "in_progress";
  const lead = t("plan.nextStep", { room: t(`room.${repair.room}`) });
  return (
    <Banner testID="next-step">
      <Tappable onPress={() => navigation.navigate("Detail", { id: repair.id })}>
        <RepairHeadline lead={lead} repair={repair} today={today} />
      </Tappable>
      <Button
        testID="next-step-action"
        label={t(isStarted ? "action.markDone" : "action.start")}
        onPress={() => (isStarted ? onMarkDone(repair) : startWork(repair))}
      />
    </Banner>
  );
}
