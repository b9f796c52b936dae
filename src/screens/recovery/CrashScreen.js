import { useTranslation } from "react-i18next";

import Button from "../../components/Common/Button";
import Notice from "./Notice";

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Notice
      name="crash"
      title={t("crash.title")}
      headline={t("crash.headline")}
      paragraphs={[t("crash.advice")]}
    >
      <Button testID="try-again" label={t("action.tryAgain")} onPress={resetErrorBoundary} />
    </Notice>
  );
}
