import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ROOMS } from "../../rules/repair";
import { inRoom, summarizeRoom } from "../../rules/rooms";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";
import Page from "../shell/Page";
import withSavedState from "../shell/withSavedState";
import RoomTile from "./RoomTile";

function RoomsScreen({ navigation, repairs, symbol, today }) {
  const { t } = useTranslation();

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
