import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconButton from "../../components/Common/IconButton";
import Words from "../../components/Common/Words";
import TextBox from "../../components/Forms/TextBox";
import { layout } from "../../styles/layout";
import { size, space } from "../../styles/theme";

export default function SearchBox({ query, result, onChange }) {
  const { t } = useTranslation();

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
        <Words testID="search-result" kind="strong" tone="amber" role="status" aria-live="polite">
          {result}
        </Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  clear: { minWidth: size.control },
});
