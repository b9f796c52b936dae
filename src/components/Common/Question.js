import { ScrollView, StyleSheet } from "react-native";

import { t } from "../../i18n";
import { space } from "../../styles/theme";
import ActionBar from "./ActionBar";
import AppText from "./AppText";
import Button from "./Button";

/** Asks before a loss. `question` names a group of texts under "confirm". */
export default function Question({ question, values, subject, saving, onConfirm, onCancel }) {
  const text = (part) => t(`confirm.${question}.${part}`, values);

  return (
    <>
      <ScrollView contentContainerStyle={styles.text}>
        <AppText kind="section" role="heading" aria-level={2}>
          {text("title")}
        </AppText>
        {subject && <AppText kind="strong">{subject}</AppText>}
        <AppText tone="faded">{text("message")}</AppText>
      </ScrollView>
      <ActionBar problem={saving?.problem}>
        <Button testID="dialog-cancel" kind="plain" label={text("no")} onPress={onCancel} />
        <Button
          testID="dialog-confirm"
          kind="danger"
          label={text("yes")}
          isBusy={saving?.isBusy}
          onPress={onConfirm}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
