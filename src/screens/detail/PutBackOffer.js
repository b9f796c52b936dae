import { StyleSheet } from "react-native";

import AppText from "../../components/Common/AppText";
import Button from "../../components/Common/Button";
import { dateText } from "../../components/Common/dateTexts";
import { putBack } from "../../features/actions/oneTapActions";
import { useBeforeReopen, useMoney } from "../../features/page/screenState";
import { t } from "../../i18n";
import { isDone } from "../../rules/repair";
import { color, space } from "../../styles/theme";
import RecordCard from "./RecordCard";

/** Says what Reopen cleared, and offers it back. */
export default function PutBackOffer({ repair }) {
  const money = useMoney();
  const before = useBeforeReopen(repair.id);
  if (!before || isDone(repair)) return null;

  const cleared = {
    cost: money.format(before.finalCost),
    day: dateText(before.completedAt, "date"),
  };
  return (
    <RecordCard style={styles.offer}>
      <AppText kind="small">{t("detail.cleared", cleared)}</AppText>
      <Button
        testID="put-back"
        kind="plain"
        label={t("action.putBack")}
        onPress={() => putBack(repair)}
      />
    </RecordCard>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.sm, borderColor: color.ember } });
