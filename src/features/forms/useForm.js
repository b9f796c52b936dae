import { useFormik } from "formik";
import { useEffect, useRef, useState } from "react";

import useSaving from "./useSaving";

/** A form whose errors appear at the first save, scroll into view and clear as they are mended. */
export default function useForm({ initialValues, schema, save, onSaved }) {
  const saving = useSaving();
  const [attempts, setAttempts] = useState(0);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnChange: attempts > 0,
  });

  const scroller = useRef(null);
  const firstInvalid = useRef(null);
  const firstInvalidName = Object.keys(initialValues).find((name) => formik.errors[name]);

  useEffect(() => {
    firstInvalid.current?.measureLayout(scroller.current.getInnerViewRef(), (_x, y) =>
      scroller.current?.scrollTo({ y }),
    );
  }, [attempts]);

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isBusy: saving.isBusy,
    problem: saving.problem,
    scrollProps: { ref: scroller, keyboardShouldPersistTaps: "handled" },
    bind: (name) => ({
      value: formik.values[name],
      error: formik.errors[name],
      frameRef: name === firstInvalidName ? firstInvalid : undefined,
      onChange: (value) => formik.setFieldValue(name, value),
    }),
    // Not Formik's own submit, which draws the form three more times before the write starts.
    async submit() {
      if (schema.isValidSync(formik.values)) return saving.run(() => save(formik.values), onSaved);
      await formik.validateForm();
      setAttempts((count) => count + 1);
    },
  };
}
