import { createInstance } from "i18next";

import en from "./locales/en.json";

const i18n = createInstance();
i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

/** Never pass it users' text, where "{{count}}" in a title could be filled in. */
export const t = i18n.getFixedT("en");
