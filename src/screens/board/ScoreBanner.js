import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "../../components/Common/Banner";
import Stat from "../../components/Common/Stat";
import Words from "../../components/Common/Words";
import { STATUSES } from "../../rules/repair";
import { scoreOf } from "../../rules/score";
import { layout, useHasLargeText } from "../../styles/layout";
import { space } from "../../styles/theme";
import ScoreRing from "./ScoreRing";

function ScoreBanner({ counts }) {
  const { t } = useTranslation();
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
        <Words testID="score" kind="figure" maxFontSizeMultiplier={2}>
          {score ?? t("none")}
        </Words>
      </View>
      <View style={[layout.share, styles.counts, hasLargeText && styles.below]}>
        <Words kind="strong">{t("score.name")}</Words>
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
