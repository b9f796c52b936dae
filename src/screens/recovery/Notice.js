import { ScrollView } from "react-native";

import Banner from "../../components/Common/Banner";
import Icon from "../../components/Common/Icon";
import ScreenFrame from "../../components/Common/ScreenFrame";
import Words from "../../components/Common/Words";
import { layout } from "../../styles/layout";

/** A calm full-screen explanation, with the ways on as its children. */
export default function Notice({ name, title, headline, paragraphs, children }) {
  return (
    <ScreenFrame name={name} title={title}>
      <ScrollView contentContainerStyle={[layout.content, layout.stack]}>
        <Banner>
          <Icon name="construct" tone="amber" size={28} />
          <Words kind="section" role="heading" aria-level={2}>
            {headline}
          </Words>
          {paragraphs.map((paragraph) => (
            <Words key={paragraph}>{paragraph}</Words>
          ))}
        </Banner>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
