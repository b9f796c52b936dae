import { useTranslation } from "react-i18next";

import Stat from "../../components/Common/Stat";
import { formatMoney } from "../../rules/money";

export default function RoomFigures({ summary, symbol }) {
  const { t } = useTranslation();
  const figures = {
    open: summary.openCount,
    complete: summary.completion === null ? t("none") : `${summary.completion}%`,
    estimate: formatMoney(summary.estimated, symbol),
    spent: formatMoney(summary.spent, symbol),
  };

  return Object.entries(figures).map(([name, value]) => (
    <Stat key={name} kind="smallStrong" label={t(`rooms.figure.${name}`)} value={value} />
  ));
}
