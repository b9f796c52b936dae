import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/Common/AppText";
import Icon from "../../components/Common/Icon";
import Stat from "../../components/Common/Stat";
import Tappable from "../../components/Common/Tappable";
import { useMoney } from "../../features/page/screenState";
import { t } from "../../i18n";
import { spendingByRoom } from "../../rules/history";
import { layout } from "../../styles/layout";
import { color, radius, size, space } from "../../styles/theme";

/** What each room cost, folded until it is tapped. */
export default function RoomBars({ history }) {
  const money = useMoney();
  const [isUnfolded, setUnfolded] = useState(false);
  const rooms = isUnfolded ? spendingByRoom(history) : [];

  return (
    <View style={isUnfolded && styles.unfolded}>
      <Tappable
        testID="by-room"
        aria-expanded={isUnfolded}
        style={[layout.line, layout.bannerFoot]}
        onPress={() => setUnfolded(!isUnfolded)}
      >
        <AppText kind="smallStrong" style={layout.fill}>
          {t("history.byRoom")}
        </AppText>
        <Icon name={isUnfolded ? "chevron-up" : "chevron-down"} tone="faded" size="small" />
      </Tappable>
      {rooms.map(({ room, spent }) => (
        <View key={room} testID={`spent-${room}`} style={styles.room}>
          <Stat kind="smallStrong" label={t(`room.${room}`)} value={money.format(spent)} />
          {spent > 0 && (
            <View style={[styles.bar, { width: `${(100 * spent) / rooms[0].spent}%` }]} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unfolded: { paddingBottom: space.md },
  room: { gap: space.xxs, marginBottom: space.sm },
  bar: {
    minWidth: size.bar,
    height: size.bar,
    borderRadius: radius.bar,
    backgroundColor: color.ember,
  },
});
