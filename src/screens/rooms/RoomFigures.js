import Stat from "../../components/Common/Stat";
import { t } from "../../i18n";
import { formatMoney } from "../../rules/money";

export default function RoomFigures({ summary, symbol }) {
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
