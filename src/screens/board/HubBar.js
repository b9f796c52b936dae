import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/Common/AppText";
import Icon from "../../components/Common/Icon";
import Tappable from "../../components/Common/Tappable";
import { t } from "../../i18n";
import { layout } from "../../styles/layout";
import { space, textCap } from "../../styles/theme";

const DESTINATIONS = [
  { name: "plan", route: "Plan", icon: "calendar-outline" },
  { name: "rooms", route: "Rooms", icon: "grid-outline" },
  { name: "history", route: "History", icon: "time-outline" },
  { name: "settings", route: "Settings", icon: "settings-outline" },
];

function HubBar() {
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      {DESTINATIONS.map(({ name, route, icon }) => (
        <Tappable
          key={name}
          testID={`nav-${name}`}
          aria-label={t(`hub.${name}`)}
          style={[layout.equalWidth, styles.button]}
          onPress={() => navigation.navigate(route)}
        >
          <Icon name={icon} />
          <AppText kind="captionStrong" maxFontSizeMultiplier={textCap.compact}>
            {t(`hub.${name}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

export default memo(HubBar);

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: space.xs },
  button: { alignItems: "center", gap: space.xxs, paddingVertical: space.sm },
});
