import { ScrollView, StyleSheet } from "react-native";

import RoomTile from "./RoomTile";
import Page from "../../features/page/Page";
import withSavedState from "../../features/page/withSavedState";
import { t } from "../../i18n";
import { ROOMS } from "../../rules/repair";
import { inRoom, summarizeRoom } from "../../rules/rooms";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

function RoomsScreen({ navigation, repairs, symbol, today }) {
  return (
    <Page name="rooms" title={t("rooms.title")} canAdd>
      <ScrollView contentContainerStyle={[layout.content, layout.contentAboveButton, styles.grid]}>
        {ROOMS.map((room) => (
          <RoomTile
            key={room}
            room={room}
            summary={summarizeRoom(inRoom(repairs, room), today)}
            symbol={symbol}
            onPress={() => navigation.navigate("Room", { room })}
          />
        ))}
      </ScrollView>
    </Page>
  );
}

export default withSavedState(RoomsScreen);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
