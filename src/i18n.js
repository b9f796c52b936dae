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

export default i18n;
