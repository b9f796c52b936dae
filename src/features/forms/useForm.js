import { useFormik } from "formik";
import { useEffect, useRef, useState } from "react";

import { whenIdle } from "../../components/Common/whenIdle";
import { schemaFor } from "../../rules/formChecks";
import { FIELDS } from "../../rules/formValues";
import { holdDraft } from "../../store/zoneReload";
import { useCalendar } from "../page/screenState";
import useSaving from "./useSaving";

/** A form whose errors appear at the first save, scroll into view and clear as they are mended. */
export default function useForm(kind, firstValues) {
  const { today } = useCalendar();
  const saving = useSaving();
  const [attempts, setAttempts] = useState(0);
  const [opened, setOpened] = useState(firstValues);
  const schemaOf = () => schemaFor(kind, { opened, today });
  const formik = useFormik({
    initialValues: opened,
    validationSchema: schemaOf,
    validateOnChange: attempts > 0,
    validateOnBlur: false,
  });

  useEffect(() => holdDraft(), []);
  // The first check loads the library, which Save should not have to wait for.
  useEffect(
    () => whenIdle(() => schemaFor(kind, { opened, today }).isValidSync(opened)),
    [kind, opened, today],
  );

  const scroller = useRef(null);
  const firstInvalid = useRef(null);
  const firstInvalidName = FIELDS[kind].find((name) => formik.errors[name]);
  useEffect(() => {
    if (firstInvalid.current) scroller.current.show(firstInvalid.current);
  }, [attempts]);

  function hideErrors() {
    setAttempts(0);
    formik.setErrors({});
  }

  return {
    opened,
    values: formik.values,
    isDirty: formik.dirty,
    isBusy: saving.isBusy,
    problem: saving.problem,
    scrollProps: { ref: scroller },

    bind: (name) => ({
      value: formik.values[name],
      error: formik.errors[name],
      frameRef: name === firstInvalidName ? firstInvalid : undefined,
      onChange: (value) => formik.setFieldValue(name, value),
    }),

    // Not Formik's own submit, which draws the form three more times before the write starts.
    async submit(save, onSaved) {
      if (schemaOf().isValidSync(formik.values)) return saving.run(save, onSaved);
      saving.clearProblem();
      await formik.validateForm();
      setAttempts((count) => count + 1);
    },

    /** Changes many fields at once, and leaves any errors for the next save to find. */
    refill(values) {
      hideErrors();
      formik.setValues(values, false);
    },

    /** Starts again from `values`, after a save that stays on the form. */
    restart(values) {
      setOpened(values);
      hideErrors();
      formik.resetForm({ values });
      saving.reset();
    },
  };
}
