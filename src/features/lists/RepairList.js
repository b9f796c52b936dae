import { useDeferredValue } from "react";
import { Platform, SectionList } from "react-native";

import RemeasuredCell from "./RemeasuredCell";
import { firstRows } from "../../rules/sections";
import { layout } from "../../styles/layout";

const SCREENFUL = 8;

/**
 * Repairs in sections. The first frame draws one screenful, and so does the first frame after
 * `filter` changes. The rest follows, and three screenfuls stay mounted.
 */
export default function RepairList({ sections, filter, clearsButton, contentStyle, ...props }) {
  const isRefiltering = useDeferredValue(filter) !== filter;

  return (
    <SectionList
      sections={isRefiltering ? firstRows(sections, SCREENFUL) : sections}
      initialNumToRender={SCREENFUL}
      windowSize={3}
      CellRendererComponent={Platform.select({ web: RemeasuredCell })}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.content,
        clearsButton && layout.contentAboveButton,
        contentStyle,
      ]}
      {...props}
    />
  );
}
