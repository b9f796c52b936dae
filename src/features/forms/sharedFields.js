// The fields that the repair form and the Mark done sheet both have.
import DateField from "../../components/Forms/DateField";
import TextField from "../../components/Forms/TextField";
import { t } from "../../i18n";
import { useCalendar, useMoney } from "../page/screenState";

// With a return key named, the iPhone's decimal pad gets a Done button.
export const COST_INPUT = { inputMode: "decimal", enterKeyHint: "done" };

export function FinalCostField({ input, ...field }) {
  const { symbol } = useMoney();
  return (
    <TextField
      {...field}
      name="final-cost"
      label={t("form.finalCost", { symbol })}
      input={{ ...COST_INPUT, selectTextOnFocus: true, ...input }}
    />
  );
}

export function CompletedOnField({ value, ...field }) {
  const calendar = useCalendar();
  return (
    <DateField
      {...field}
      name="completed-on"
      label={t("form.completedOn")}
      value={value ?? calendar.today}
      calendar={{ ...calendar, latest: calendar.today }}
    />
  );
}

export function NoteField({ input, ...field }) {
  return (
    <TextField
      {...field}
      name="note"
      label={t("form.note")}
      input={{ multiline: true, placeholder: t("form.noteHint"), ...input }}
    />
  );
}
