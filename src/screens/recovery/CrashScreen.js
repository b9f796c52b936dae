import Button from "../../components/Common/Button";
import { t } from "../../i18n";
import Notice from "./Notice";

export default function CrashScreen({ resetErrorBoundary }) {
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
