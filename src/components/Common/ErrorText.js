import { useEffect } from "react";

import { t } from "../../i18n";
import { announce } from "./announce";
import AppText from "./AppText";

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
