import { memo } from "react";
import { StyleSheet, View } from "react-native";

import ScoreRing from "./ScoreRing";
import AppText from "../../components/Common/AppText";
import Banner from "../../components/Common/Banner";
import Stat from "../../components/Common/Stat";
import { t } from "../../i18n";
import { STATUSES } from "../../rules/repair";
import { scoreOf } from "../../rules/score";
import { layout, useHasLargeText } from "../../styles/layout";
import { space } from "../../styles/theme";

function ScoreBanner({ counts }) {
  const hasLargeText = useHasLargeText();
  const score = scoreOf(counts);

  return (
    <Banner style={styles.banner}>
      <View
        accessible
        role="img"
        aria-label={score === null ? t("score.spokenNone") : t("score.spoken", { score })}
        style={styles.gauge}
      >
        <ScoreRing fill={(score ?? 0) / 100} />
        <AppText testID="score" kind="figure" maxFontSizeMultiplier={2}>
          {score ?? t("none")}
        </AppText>
      </View>
      <View style={[layout.equalWidth, styles.counts, hasLargeText && styles.below]}>
        <AppText kind="strong">{t("score.name")}</AppText>
        {STATUSES.map((status) => (
          <Stat
            key={status}
            testID={`count-${status}`}
            label={t(`status.${status}`)}
            value={counts[status]}
          />
        ))}
      </View>
    </Banner>
  );
}

export default memo(ScoreBanner);

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.gutter,
  },
  // Padding, not a fixed size, so that the ring grows with the number's text size.
  gauge: { minWidth: 126, alignItems: "center", paddingHorizontal: space.lg, paddingVertical: 39 },
  counts: { gap: space.xs },
  below: { flexBasis: "100%" },
});
