import { memo } from "react";
import { View } from "react-native";

import AppText from "../../components/Common/AppText";
import { t } from "../../i18n";
import { countByStatus, scoreChange } from "../../rules/score";
import { layout } from "../../styles/layout";

/** What the score becomes when this repair is done. */
function ScorePreview({ repair, repairs }) {
  const change = scoreChange(countByStatus(repairs), repair.status, "done");

  return (
    <View accessible role="img" aria-label={t("score.spokenChange", change)} style={layout.spread}>
      <AppText kind="small" tone="faded">
        {t("score.name")}
      </AppText>
      <AppText testID="score-change" kind="section">
        {`${change.from} → `}
        <AppText kind="section" tone="done">
          {change.to}
        </AppText>
      </AppText>
    </View>
  );
}

export default memo(ScorePreview);
