import { StyleSheet } from "react-native";

import AppText from "../../components/Common/AppText";
import Icon from "../../components/Common/Icon";
import Tappable from "../../components/Common/Tappable";
import { t } from "../../i18n";
import { layout, useHasLargeText } from "../../styles/layout";
import { portion, roomIcon, roomStateTone, space } from "../../styles/theme";
import RoomFigures from "./RoomFigures";

export default function RoomTile({ room, summary, onPress }) {
  const hasLargeText = useHasLargeText();

  return (
    <Tappable
      testID={`room-${room}`}
      style={[layout.card, layout.equalWidth, styles.tile, hasLargeText && styles.wide]}
      onPress={onPress}
    >
      <Icon name={roomIcon[room]} tone="amber" />
      <AppText kind="section">{t(`room.${room}`)}</AppText>
      <AppText kind="small" tone={roomStateTone[summary.state]} style={styles.state}>
        {t(`roomState.${summary.state}`)}
      </AppText>
      <RoomFigures summary={summary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: portion.tile, gap: space.xxs, padding: space.md },
  wide: { flexBasis: "100%" },
  state: { marginBottom: space.xs },
});
