import { StyleSheet, View } from "react-native";

import AppText from "../../components/Common/AppText";
import IconButton from "../../components/Common/IconButton";
import TextBox from "../../components/Forms/TextBox";
import { t } from "../../i18n";
import { layout } from "../../styles/layout";
import { size, space } from "../../styles/theme";

export default function SearchBox({ query, result, onChange }) {
  return (
    <>
      <View style={styles.row}>
        <View style={layout.fill}>
          <TextBox
            testID="field-search"
            aria-label={t("history.search")}
            placeholder={t("history.search")}
            enterKeyHint="search"
            autoCorrect={false}
            value={query}
            onChangeText={onChange}
          />
        </View>
        {query !== "" && (
          <IconButton
            testID="clear-search"
            icon="close"
            label={t("history.clearSearch")}
            style={styles.clear}
            onPress={() => onChange("")}
          />
        )}
      </View>
      {result && (
        <AppText testID="search-result" kind="strong" tone="amber" role="status" aria-live="polite">
          {result}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  clear: { minWidth: size.control },
});
