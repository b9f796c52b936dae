import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { layout } from "../../styles/layout";
import { color, line, radius, size, space, textCap } from "../../styles/theme";
import AppText from "./AppText";
import Tappable from "./Tappable";

// At larger sizes the toast would push the list off a small phone.
const TEXT_CAP = { maxFontSizeMultiplier: textCap.compact };

/** Takes room of its own under the content, beside the floating button, so it covers nothing. */
export default function Toast({ message, repair, score, isError, onUndo, isBesideButton }) {
  const hasRisen = score && Number(score.to) > Number(score.from);

  return (
    <View testID="toast" style={[styles.toast, isBesideButton && styles.besideButton]}>
      <View role="alert" style={[layout.lead, layout.row]}>
        <AppText {...TEXT_CAP} kind="smallStrong" tone={isError ? "alert" : "ink"}>
          {message}
        </AppText>
        {score && (
          <AppText {...TEXT_CAP} kind="smallStrong" tone={hasRisen ? "done" : "faded"}>
            {t("toast.score", { from: score.from ?? t("none"), to: score.to })}
          </AppText>
        )}
        {repair && (
          <AppText {...TEXT_CAP} kind="small" tone="faded" numberOfLines={1}>
            {repair.title}
          </AppText>
        )}
      </View>
      {onUndo && (
        <Tappable
          testID="undo"
          aria-label={t("action.undo")}
          style={[layout.trailing, styles.undo]}
          onPress={onUndo}
        >
          <AppText {...TEXT_CAP} kind="smallStrong" tone="amber">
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
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    marginHorizontal: space.gutter,
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: line.thin,
    borderColor: color.ember,
    borderRadius: radius.control,
    backgroundColor: color.raised,
    pointerEvents: "box-none",
  },
  besideButton: {
    minHeight: size.floatingButton,
    marginRight: space.gutter + size.floatingButton + space.sm,
    marginBottom: space.md,
  },
  undo: { minWidth: size.target, justifyContent: "center", paddingLeft: space.md },
});
