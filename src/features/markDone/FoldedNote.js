import { useState } from "react";

import AppText from "../../components/Common/AppText";
import Icon from "../../components/Common/Icon";
import Tappable from "../../components/Common/Tappable";
import { t } from "../../i18n";
import { layout } from "../../styles/layout";
import { NoteField } from "../forms/sharedFields";

/** The note, out of the way until it is asked for or has an error. */
export default function FoldedNote({ isChanged, ...field }) {
  const [isUnfolded, setUnfolded] = useState(isChanged);
  if (field.error && !isUnfolded) setUnfolded(true);
  if (isUnfolded) return <NoteField {...field} input={{ autoFocus: true }} />;

  return (
    <Tappable testID="add-note" style={layout.line} onPress={() => setUnfolded(true)}>
      <Icon name="add" tone="amber" size="small" />
      <AppText kind="smallStrong" tone="amber">
        {t("form.addNote")}
      </AppText>
    </Tappable>
  );
}
