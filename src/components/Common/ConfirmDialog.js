import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../styles/theme";
import ActionBar from "./ActionBar";
import Button from "./Button";
import Overlay from "./Overlay";
import Words from "./Words";

/** Asks before a loss. `question` names a group of texts under "confirm". */
export default function ConfirmDialog({ question, subject, saving, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const text = t(`confirm.${question}`, { returnObjects: true });
  const cancel = () => !saving?.isBusy && onCancel();

  return (
    <Overlay label={text.title} onClose={cancel}>
      <ScrollView contentContainerStyle={styles.text}>
        <Words kind="section" role="heading" aria-level={2}>
          {text.title}
        </Words>
        {subject && <Words kind="strong">{subject}</Words>}
        <Words tone="faded">{text.message}</Words>
      </ScrollView>
      <ActionBar problem={saving?.problem}>
        <Button testID="dialog-cancel" kind="plain" label={text.no} onPress={cancel} />
        <Button
          testID="dialog-confirm"
          kind="danger"
          label={text.yes}
          isBusy={saving?.isBusy}
          onPress={onConfirm}
        />
      </ActionBar>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
