import DateField from "../../components/Forms/DateField";
import TextField from "../../components/Forms/TextField";
import { t } from "../../i18n";

/** The final cost and the day of completion. */
export default function CompletionFields({ cost, day, symbol, today, weekStart }) {
  return (
    <>
      <TextField
        {...cost}
        name="final-cost"
        label={t("form.finalCost", { symbol })}
        input={{ inputMode: "decimal", selectTextOnFocus: true, ...cost.input }}
      />
      <DateField
        {...day}
        name="completed-on"
        label={t("form.completedOn")}
        limits={{ today, latest: today, weekStart }}
      />
    </>
  );
}
