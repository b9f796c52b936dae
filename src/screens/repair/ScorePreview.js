import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Words from "../../components/Common/Words";
import { countByStatus, scoreChange } from "../../rules/score";
import { layout } from "../../styles/layout";

/** What the score becomes when this repair is done. */
function ScorePreview({ repair, repairs }) {
  const { t } = useTranslation();
  const change = scoreChange(countByStatus(repairs), repair.status, "done");

  return (
    <View accessible role="img" aria-label={t("score.spokenChange", change)} style={layout.spread}>
      <Words kind="small" tone="faded">
        {t("score.name")}
      </Words>
      <Words testID="score-change" kind="section">
        {`${change.from} → `}
        <Words kind="section" tone="done">
          {change.to}
        </Words>
      </Words>
    </View>
  );
}

export default memo(ScorePreview);
