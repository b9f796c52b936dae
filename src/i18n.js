import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./locales/en.json";

const i18n = createInstance();

// Users' text is never passed to `t`, where "{{count}}" in a title could be filled in.
i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

/** For code outside React, and for list rows, where `useTranslation` is slow to mount. */
export const t = i18n.getFixedT("en");
