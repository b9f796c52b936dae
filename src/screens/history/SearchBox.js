import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { announce } from "../../components/Common/announce";
import AppText from "../../components/Common/AppText";
import ErrorText from "../../components/Common/ErrorText";
import IconButton from "../../components/Common/IconButton";
import TextBox from "../../components/Forms/TextBox";
import { t } from "../../i18n";
import { MAX_QUERY_LENGTH } from "../../rules/search";
import { layout } from "../../styles/layout";
import { size, space } from "../../styles/theme";

// So that a screen reader says the count once typing has paused, and not after each letter.
const ANNOUNCE_AFTER_MS = 800;

export default function SearchBox({ query, error, result, onFocus, onChange }) {
  useEffect(() => {
    if (!result) return;
    const timer = setTimeout(() => announce(result), ANNOUNCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [query, result]);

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
            // One more than the limit shows its message, and keeps a huge paste out of the box.
            maxLength={MAX_QUERY_LENGTH + 1}
            error={error}
            value={query}
            onFocus={onFocus}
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
      <ErrorText testID="error-search" {...error} />
      {result && (
        <AppText testID="search-result" kind="strong" tone="amber" role="status">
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
