import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import Tappable from "./Tappable";
import { t } from "../../i18n";
import { layout } from "../../styles/layout";
import { color, radius, size, space } from "../../styles/theme";

// At larger sizes the toast would push the list off a small phone.
const TEXT_CAP = { maxFontSizeMultiplier: 1.5 };

/** Takes room of its own under the content, beside the floating button, so it covers nothing. */
export default function Toast({ message, subject, score, isError, onUndo, isBesideButton }) {
  const hasRisen = score && Number(score.to) > Number(score.from);

  return (
    <View testID="toast" style={[styles.toast, isBesideButton && styles.besideButton]}>
      <View role="alert" style={layout.fill}>
        <View style={layout.row}>
          <AppText {...TEXT_CAP} kind="smallStrong" tone={isError ? "alert" : "ink"}>
            {message}
          </AppText>
          {score && (
            <AppText {...TEXT_CAP} kind="smallStrong" tone={hasRisen ? "done" : "faded"}>
              {t("toast.score", score)}
            </AppText>
          )}
        </View>
        {subject && (
          <AppText {...TEXT_CAP} kind="small" tone="faded" numberOfLines={1}>
            {subject}
          </AppText>
        )}
      </View>
      {onUndo && (
        <Tappable testID="undo" aria-label={t("action.undo")} style={styles.undo} onPress={onUndo}>
          <AppText kind="smallStrong" tone="amber">
            {t("action.undo")}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.floatingButton,
    marginHorizontal: space.gutter,
    marginTop: space.sm,
    marginBottom: space.md,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: color.ember,
    borderRadius: radius.control,
    backgroundColor: color.raised,
    pointerEvents: "box-none",
  },
  besideButton: { marginRight: space.gutter + size.floatingButton + space.sm },
  undo: { minWidth: size.target, justifyContent: "center", paddingLeft: space.md },
});
