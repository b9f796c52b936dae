import { memo } from "react";
import { View } from "react-native";

import AppText from "../../components/Common/AppText";
import { t } from "../../i18n";
import { countByStatus, scoreChange } from "../../rules/score";
import { layout } from "../../styles/layout";
import { useRepairs } from "../page/screenState";
import { spokenScoreChange } from "../toasts/notify";

/** What the score becomes when the repair with `id` is done or, with no id, when a new one is. */
function ScorePreview({ id }) {
  const repairs = useRepairs();
  const status = repairs.find((repair) => repair.id === id)?.status;
  const change = scoreChange(countByStatus(repairs), status, "done");

  return (
    <View accessible role="img" aria-label={spokenScoreChange(change)} style={layout.spread}>
      <AppText kind="small" tone="faded">
        {t("score.name")}
      </AppText>
      <AppText testID="score-change" kind="section">
        {`${change.from ?? t("none")} → `}
        <AppText kind="section" tone="done">
          {change.to}
        </AppText>
      </AppText>
    </View>
  );
}

export default memo(ScorePreview);
