import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { announce } from "./announce";
import Words from "./Words";

export default function ErrorText({ problem, values, ...props }) {
  const { t } = useTranslation();
  const message = problem && t(`problem.${problem}`, values);

  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <Words kind="smallStrong" tone="alert" role="alert" {...props}>
      {message}
    </Words>
  );
}
