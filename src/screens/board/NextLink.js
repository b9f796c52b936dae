import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import AppText from "../../components/Common/AppText";
import Icon from "../../components/Common/Icon";
import Tappable from "../../components/Common/Tappable";
import { t } from "../../i18n";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

/** Names the best next step, and opens the Plan. */
export default function NextLink({ repair }) {
  const navigation = useNavigation();

  return (
    <Tappable
      testID="home-next"
      accessibilityHint={t("board.nextHint")}
      style={[layout.line, layout.bannerFoot, styles.link]}
      onPress={() => navigation.navigate("Plan")}
    >
      <AppText kind="small" tone="amber">
        {t("board.next")}
      </AppText>
      <AppText kind="strong" numberOfLines={1} style={layout.fill}>
        {repair.title}
      </AppText>
      <Icon name="chevron-forward" tone="faded" size="small" />
    </Tappable>
  );
}

const styles = StyleSheet.create({ link: { paddingBottom: space.xxs } });
