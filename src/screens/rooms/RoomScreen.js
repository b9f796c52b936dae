import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "../../components/Common/Banner";
import Button from "../../components/Common/Button";
import RepairList from "../../components/Common/RepairList";
import SectionTitle from "../../components/Common/SectionTitle";
import Words from "../../components/Common/Words";
import { inHistoryOrder } from "../../rules/history";
import { inPlanOrder } from "../../rules/plan";
import { inRoom, summarizeRoom } from "../../rules/rooms";
import { roomStateTone } from "../../styles/theme";
import Page from "../shell/Page";
import useRepairRow from "../shell/useRepairRow";
import withSavedState from "../shell/withSavedState";
import CareTips from "./CareTips";
import RoomFigures from "./RoomFigures";

function RoomScreen({ navigation, route, repairs, symbol, today }) {
  const { t } = useTranslation();
  const renderRow = useRepairRow({ today, symbol });
  const { room } = route.params;
  const own = inRoom(repairs, room);
  const summary = summarizeRoom(own, today);

  // The tips come before the done repairs, a list that only grows.
  const sections = [
    { key: "active", data: inPlanOrder(own, today) },
    { key: "tips", data: [room], keyExtractor: String, renderItem: () => <CareTips room={room} /> },
    { key: "done", data: inHistoryOrder(own) },
  ].filter(({ data }) => data.length > 0);

  return (
    <Page name="room" title={t(`room.${room}`)}>
      <RepairList
        sections={sections}
        renderItem={renderRow}
        renderSectionHeader={({ section }) => (
          <SectionTitle title={t(`rooms.section.${section.key}`)} />
        )}
        ListHeaderComponent={
          <Banner>
            <Words kind="title" tone={roomStateTone[summary.state]}>
              {t(`roomState.${summary.state}`)}
            </Words>
            <View>
              <RoomFigures summary={summary} symbol={symbol} />
            </View>
            <Button
              testID="add-here"
              label={t("rooms.addHere")}
              onPress={() => navigation.navigate("Form", { room })}
            />
          </Banner>
        }
      />
    </Page>
  );
}

export default withSavedState(RoomScreen);
