import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "../../components/Common/Button";
import ErrorText from "../../components/Common/ErrorText";
import Words from "../../components/Common/Words";
import TextField from "../../components/Forms/TextField";
import { useRepairStore } from "../../store/useRepairStore";
import { layout } from "../../styles/layout";
import { notify } from "../shell/notify";
import useSaving from "../shell/useSaving";

const WORD = "DELETE";

export default function EraseCard({ onErased }) {
  const { t } = useTranslation();
  const eraseAll = useRepairStore((state) => state.eraseAll);
  const saving = useSaving();
  const [typed, setTyped] = useState("");
  const [hasTried, setTried] = useState(false);
  const isConfirmed = typed.trim() === WORD;

  function erase() {
    setTried(true);
    if (!isConfirmed) return;
    saving.run(eraseAll, () => {
      notify({ message: t("toast.erased") });
      onErased();
    });
  }

  return (
    <View style={[layout.card, layout.cardPadding, layout.stack]}>
      <Words kind="small" tone="faded">
        {t("settings.eraseWarning")}
      </Words>
      <TextField
        name="delete-word"
        label={t("settings.eraseWord", { word: WORD })}
        error={hasTried && !isConfirmed ? { problem: "noWord", values: { word: WORD } } : undefined}
        input={{ autoCapitalize: "characters", autoCorrect: false }}
        value={typed}
        onChange={setTyped}
      />
      <ErrorText testID="error-save" problem={saving.problem} />
      <Button
        testID="delete-all"
        kind="danger"
        label={t("settings.erase")}
        isBusy={saving.isBusy}
        onPress={erase}
      />
    </View>
  );
}
