import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import RepairHeadline from "../../components/Cards/RepairHeadline";
import { announce } from "../../components/Common/announce";
import AppText from "../../components/Common/AppText";
import Banner from "../../components/Common/Banner";
import Button from "../../components/Common/Button";
import ButtonRow from "../../components/Common/ButtonRow";
import EmptyState from "../../components/Common/EmptyState";
import Tappable from "../../components/Common/Tappable";
import { start } from "../../features/actions/oneTapActions";
import { useMarkDone } from "../../features/markDone/useMarkDone";
import { useCalendar, useMoney } from "../../features/page/screenState";
import { t } from "../../i18n";
import { stepInPlan } from "../../rules/plan";
import { firstLineOf } from "../../rules/text";
import { space } from "../../styles/theme";

function reasonText({ place, reason }, total) {
  if (reason === "only") return t("plan.only");
  if (reason === "last") return t("plan.last", { total });
  const because = t(`plan.because.${reason}`);
  return t(place === 1 ? "plan.first" : "plan.further", { place, total, because });
}

export default function NextStep({ plan }) {
  const navigation = useNavigation();
  const markDone = useMarkDone();
  const money = useMoney();
  const { today } = useCalendar();
  const [chosenId, setChosenId] = useState(null);
  const [tallest, setTallest] = useState(0);
  const step = stepInPlan(plan, chosenId, today);

  if (!step) {
    return (
      <Banner>
        <EmptyState icon="home" message={t("plan.empty")} />
      </Banner>
    );
  }

  const { repair, place, following } = step;
  const isStarted = repair.status === "in_progress";
  const room = t(`room.${repair.room}`);

  function passOver() {
    setChosenId(following.id);
    announce(following.title);
  }

  return (
    <Banner testID="next-step">
      <Tappable
        testID="next-step-open"
        // It does not shrink for a shorter job, so Not now stays under the finger.
        style={[styles.summary, repair.id === chosenId && { minHeight: tallest }]}
        onLayout={({ nativeEvent }) => setTallest(nativeEvent.layout.height)}
        onPress={() => navigation.navigate("Detail", { id: repair.id })}
      >
        <RepairHeadline
          lead={t(place === 1 ? "plan.nextStep" : "plan.nextInLine", { room })}
          repair={repair}
          today={today}
        >
          <AppText kind="small" tone="faded">
            {repair.estimatedCost === null
              ? t("cost.noEstimate")
              : money.format(repair.estimatedCost)}
          </AppText>
        </RepairHeadline>
        <View>
          <AppText testID="next-step-reason" kind="small">
            {reasonText(step, plan.length)}
          </AppText>
          {repair.note !== "" && (
            <AppText kind="small" tone="faded" numberOfLines={1}>
              {firstLineOf(repair.note)}
            </AppText>
          )}
        </View>
      </Tappable>
      <ButtonRow>
        {following !== repair && (
          <Button
            testID="next-step-skip"
            kind="onBanner"
            label={t("action.notNow")}
            onPress={passOver}
          />
        )}
        <Button
          testID="next-step-action"
          label={t(isStarted ? "action.markDone" : "action.start")}
          onPress={() => (isStarted ? markDone({ repair }) : start(repair))}
        />
      </ButtonRow>
    </Banner>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
});
