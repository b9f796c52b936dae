import { SectionList } from "react-native";

import { layout } from "../../styles/layout";

/** Repairs in sections. The first frame draws one screenful, and five stay mounted. */
export default function RepairList({ clearsButton, contentStyle, ...props }) {
  return (
    <SectionList
      initialNumToRender={8}
      maxToRenderPerBatch={12}
      windowSize={5}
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
