import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import AppText from "../../components/Common/AppText";
import Button from "../../components/Common/Button";
import ErrorText from "../../components/Common/ErrorText";
import TextField from "../../components/Forms/TextField";
import useSaving from "../../features/forms/useSaving";
import { notify } from "../../features/toasts/notify";
import { t } from "../../i18n";
import { useRepairStore } from "../../store/useRepairStore";
import { layout } from "../../styles/layout";

const WORD = "DELETE";

export default function DeleteAllCard() {
  const navigation = useNavigation();
  const deleteAllData = useRepairStore((state) => state.deleteAllData);
  const saving = useSaving();
  const [typed, setTyped] = useState("");
  const [hasTried, setTried] = useState(false);
  const isConfirmed = typed.trim() === WORD;

  function deleteAll() {
    setTried(true);
    if (!isConfirmed) return;
    saving.run(deleteAllData, () => {
      notify({ message: t("toast.erased") });
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <View style={[layout.card, layout.cardPadding, layout.stack]}>
      <AppText kind="small" tone="faded">
        {t("settings.eraseWarning")}
      </AppText>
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
        onPress={deleteAll}
      />
    </View>
  );
}
