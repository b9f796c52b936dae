import ChoiceField from "../../components/Forms/ChoiceField";
import DateField from "../../components/Forms/DateField";
import PickerField from "../../components/Forms/PickerField";
import TextField from "../../components/Forms/TextField";
import { t } from "../../i18n";
import { PRIORITIES, ROOMS } from "../../rules/repair";

/** The fields that every repair has. `children` go under the title. */
export default function RepairFields({ bind, symbol, today, weekStart, children }) {
  const rooms = ROOMS.map((value) => ({ value, label: t(`room.${value}`) }));

  return (
    <>
      <TextField
        {...bind("title")}
        name="title"
        label={t("form.title")}
        input={{ autoFocus: true, placeholder: t("form.titleHint"), enterKeyHint: "done" }}
      />
      {children}
      <PickerField
        {...bind("room")}
        name="room"
        label={t("form.room")}
        options={[{ value: "", label: t("form.roomHint") }, ...rooms]}
      />
      <ChoiceField
        {...bind("priority")}
        name="priority"
        label={t("form.priority")}
        options={PRIORITIES.map((value) => ({ value, label: t(`priority.${value}`) }))}
      />
      <TextField
        {...bind("estimate")}
        name="estimate"
        label={t("form.estimate", { symbol })}
        input={{ inputMode: "decimal", placeholder: t("form.optional") }}
      />
      <DateField
        {...bind("due")}
        name="due"
        label={t("form.due")}
        isOptional
        limits={{ today, weekStart }}
      />
      <TextField
        {...bind("note")}
        name="note"
        label={t("form.note")}
        input={{ multiline: true, placeholder: t("form.noteHint") }}
      />
    </>
  );
}
