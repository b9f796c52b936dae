import { ScrollView, StyleSheet, View } from "react-native";

import EraseCard from "./EraseCard";
import AppText from "../../components/Common/AppText";
import ChoiceField from "../../components/Forms/ChoiceField";
import PickerField from "../../components/Forms/PickerField";
import Page from "../../features/page/Page";
import withSavedState from "../../features/page/withSavedState";
import { notifyProblem } from "../../features/toasts/notify";
import { t } from "../../i18n";
import { CURRENCY_SYMBOLS, WEEK_STARTS } from "../../rules/settings";
import { useRepairStore } from "../../store/useRepairStore";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

async function change(settings) {
  const { problem } = await useRepairStore.getState().changeSettings(settings);
  if (problem) notifyProblem(problem);
}

function SettingsScreen({ navigation, symbol, weekStart }) {
  return (
    <Page name="settings" title={t("settings.title")} hasInputs>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.content, styles.groups]}
      >
        <PickerField
          name="currency"
          label={t("settings.currency")}
          value={symbol}
          options={CURRENCY_SYMBOLS.map((value) => ({ value, label: value }))}
          onChange={(currencySymbol) => change({ currencySymbol })}
          hint={
            <AppText kind="small" tone="faded">
              {t("settings.noConversion")}
            </AppText>
          }
        />
        <ChoiceField
          name="week"
          label={t("settings.weekStart")}
          value={weekStart}
          options={WEEK_STARTS.map((value) => ({ value, label: t(`weekStart.${value}`) }))}
          onChange={(value) => change({ weekStart: value })}
        />
        <EraseCard onErased={() => navigation.popTo("Home")} />
        <View style={styles.about}>
          <AppText kind="strong">{t("settings.aboutTitle")}</AppText>
          <AppText kind="small" tone="faded">
            {t("settings.about")}
          </AppText>
        </View>
      </ScrollView>
    </Page>
  );
}

export default withSavedState(SettingsScreen);

const styles = StyleSheet.create({
  groups: { gap: space.lg },
  about: { gap: 6 },
});
