import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import Words from "../../components/Common/Words";
import ChoiceField from "../../components/Forms/ChoiceField";
import PickerField from "../../components/Forms/PickerField";
import { CURRENCY_SYMBOLS, WEEK_STARTS } from "../../rules/settings";
import { useRepairStore } from "../../store/useRepairStore";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";
import { notifyProblem } from "../shell/notify";
import Page from "../shell/Page";
import withSavedState from "../shell/withSavedState";
import EraseCard from "./EraseCard";

async function change(settings) {
  const { problem } = await useRepairStore.getState().changeSettings(settings);
  if (problem) notifyProblem(problem);
}

function SettingsScreen({ navigation, symbol, weekStart }) {
  const { t } = useTranslation();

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
            <Words kind="small" tone="faded">
              {t("settings.noConversion")}
            </Words>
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
          <Words kind="strong">{t("settings.aboutTitle")}</Words>
          <Words kind="small" tone="faded">
            {t("settings.about")}
          </Words>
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
