import { StyleSheet, View } from "react-native";

import { useCalendar } from "../../features/page/screenState";
import { t } from "../../i18n";
import { space } from "../../styles/theme";
import WeekDay from "./WeekDay";

export default function WeekStrip({ rhythm, chosenDay, onChoose }) {
  const { today } = useCalendar();

  return (
    <View role="group" aria-label={t("plan.rhythm")} style={styles.strip}>
      {rhythm.map(({ day, due, done }) => (
        <WeekDay
          key={day}
          day={day}
          counts={{ due: due.length, done: done.length }}
          isToday={day === today}
          isChosen={day === chosenDay}
          onPress={() => onChoose(day === chosenDay ? null : day)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: space.xxs },
});
