import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Button from "../../components/Common/Button";
import EmptyState from "../../components/Common/EmptyState";
import { t } from "../../i18n";
import { space } from "../../styles/theme";

export default function EmptyBoard({ repairCount, activeCount, filter }) {
  const navigation = useNavigation();

  if (activeCount > 0) return <EmptyState icon="funnel" message={t(`board.noMatch.${filter}`)} />;
  if (repairCount > 0) return <EmptyState icon="checkmark-done" message={t("board.allDone")} />;
  return (
    <EmptyState icon="hammer" message={t("board.empty")}>
      <Button
        testID="add-first"
        label={t("board.addFirst")}
        style={styles.add}
        onPress={() => navigation.navigate("Form", { kind: "todo" })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ add: { paddingHorizontal: space.xl } });
