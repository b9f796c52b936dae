import rosetta from "rosetta";

import en from "./locales/en.json";

const i18n = rosetta({ en });
i18n.locale("en");

/** The text under `key`, with `values` filled in. A `count` picks its "_one" or "_other" form. */
export const t = (key, values) =>
  i18n.t(key, values) || i18n.t(`${key}_${values?.count === 1 ? "one" : "other"}`, values);
