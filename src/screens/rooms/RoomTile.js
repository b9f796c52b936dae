import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "../../components/Common/Icon";
import Tappable from "../../components/Common/Tappable";
import Words from "../../components/Common/Words";
import { layout, useHasLargeText } from "../../styles/layout";
import { roomIcon, roomStateTone, space } from "../../styles/theme";
import RoomFigures from "./RoomFigures";

export default function RoomTile({ room, summary, symbol, onPress }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Tappable
      testID={`room-${room}`}
      style={[layout.card, layout.share, styles.tile, hasLargeText && styles.wide]}
      onPress={onPress}
    >
      <Icon name={roomIcon[room]} tone="amber" />
      <Words kind="section">{t(`room.${room}`)}</Words>
      <Words kind="small" tone={roomStateTone[summary.state]} style={styles.state}>
        {t(`roomState.${summary.state}`)}
      </Words>
      <RoomFigures summary={summary} symbol={symbol} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: "45%", gap: 2, paddingHorizontal: space.md, paddingVertical: 14 },
  wide: { flexBasis: "100%" },
  state: { marginBottom: space.xs },
});
