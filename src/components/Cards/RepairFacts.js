import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { isDone, isOverdue } from "../../rules/repair";
import { layout } from "../../styles/layout";
import { color, priorityTone, radius, space } from "../../styles/theme";
import AppText from "../Common/AppText";
import { shortDayText } from "../Common/dateTexts";

function dueKey(repair, today) {
  if (isOverdue(repair, today)) return "due.overdue";
  return repair.dueDate === today ? "due.today" : "due.on";
}

/** The priority chip, the status and, for an active repair, the due date, before `children`. */
export default function RepairFacts({ repair, today, children }) {
  const showsDue = repair.dueDate !== null && !isDone(repair);

  return (
    <View style={layout.row}>
      <AppText kind="small" tone={priorityTone[repair.priority]} style={styles.chip}>
        {t(`priority.${repair.priority}`)}
      </AppText>
      <AppText kind="small" tone={isDone(repair) ? "done" : "faded"}>
        {t(`status.${repair.status}`)}
      </AppText>
      {showsDue && (
        <AppText kind="small" tone={isOverdue(repair, today) ? "alert" : "faded"}>
          {t(dueKey(repair, today), { day: shortDayText(repair.dueDate, today) })}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    overflow: "hidden",
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: color.page,
  },
});
