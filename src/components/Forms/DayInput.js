import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";

import { t } from "../../i18n";
import { firstWeekday, noonOf, toDate, toDay } from "../../rules/dates";
import { color } from "../../styles/theme";
import ButtonRow from "../Common/ButtonRow";
import { dateText } from "../Common/dateTexts";
import PickerButton from "./PickerButton";

/** The phone's own calendar: a dialog on Android, and unfolded under the field on iOS. */
export default function DayInput(props) {
  const { control, error, value, onChange, today, latest, weekStart, zone, children } = props;
  const [isUnfolded, setUnfolded] = useState(false);

  const calendar = {
    mode: "date",
    // After a flight the phone is in one zone and the app's dates are still in another. The picker
    // keeps the hour that it was given, so noon is the safest where it does not know the name.
    timeZoneName: zone,
    value: noonOf(value || today),
    maximumDate: latest && endOfDay(toDate(latest)),
    onValueChange: (_event, date) => onChange(toDay(date)),
  };

  function openCalendar() {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({ ...calendar, firstDayOfWeek: firstWeekday(weekStart) });
      return;
    }
    // iOS reports no change for a tap on the day that it already shows.
    if (!value) onChange(today);
    setUnfolded(!isUnfolded);
  }

  return (
    <>
      <ButtonRow>
        <PickerButton
          {...control}
          aria-expanded={isUnfolded}
          error={error}
          icon="calendar-outline"
          text={value ? dateText(value, "day") : t("form.noDate")}
          isPlaceholder={!value}
          onPress={openCalendar}
        />
        {children}
      </ButtonRow>
      {isUnfolded && (
        <DateTimePicker
          {...calendar}
          testID="calendar"
          display="inline"
          themeVariant="dark"
          accentColor={color.amber}
        />
      )}
    </>
  );
}
