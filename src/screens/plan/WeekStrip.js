import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Tappable from "../../components/Common/Tappable";
import Words from "../../components/Common/Words";
import { formatDate } from "../../rules/dates";
import { layout, useHasLargeText } from "../../styles/layout";
import { color, radius, space } from "../../styles/theme";

export default function WeekStrip({ rhythm, today, chosenDay, onChoose }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <View role="group" aria-label={t("plan.rhythm")} style={styles.strip}>
      {rhythm.map(({ day, due, done }) => {
        const isChosen = day === chosenDay;
        const tone = (usual) => (isChosen ? "onAmber" : usual);
        const counts = { due: due.length, done: done.length };
        return (
          <Tappable
            key={day}
            testID={`day-${day}`}
            aria-label={t("plan.spokenDay", {
              ...counts,
              day: formatDate(day, t("format.spokenDay")),
            })}
            // The browser and the phones each have their own words for these two states.
            aria-pressed={isChosen}
            accessibilityState={{ selected: isChosen }}
            aria-current={day === today ? "date" : undefined}
            accessibilityHint={day === today ? t("plan.today") : undefined}
            style={[
              layout.share,
              styles.day,
              hasLargeText && styles.wide,
              day === today && styles.today,
              isChosen && styles.chosen,
            ]}
            onPress={() => onChoose(isChosen ? null : day)}
          >
            <Words kind="caption" tone={tone(day === today ? "amber" : "faded")}>
              {formatDate(day, "EEE")}
            </Words>
            <Words kind="strong" tone={tone("ink")}>
              {formatDate(day, "d")}
            </Words>
            <Words kind="caption" tone={tone(counts.due ? "amber" : "faded")} style={styles.count}>
              {counts.due ? t("plan.dueCount", counts) : "·"}
            </Words>
            <Words kind="caption" tone={tone(counts.done ? "done" : "faded")} style={styles.count}>
              {counts.done ? t("plan.doneCount", counts) : "·"}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: 2 },
  day: {
    alignItems: "center",
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.raised,
    borderRadius: radius.control - space.xs,
    backgroundColor: color.raised,
  },
  wide: { flexBasis: "22%" },
  today: { borderColor: color.amber },
  chosen: { borderColor: color.amber, backgroundColor: color.amber },
  count: { textAlign: "center", letterSpacing: -0.3 },
});
