import { useEffect } from "react";

import { announce } from "./announce";
import AppText from "./AppText";
import { t } from "../../i18n";

export default function ErrorText({ problem, values, ...props }) {
  const message = problem && t(`problem.${problem}`, values);

  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText kind="smallStrong" tone="alert" role="alert" {...props}>
      {message}
    </AppText>
  );
}
