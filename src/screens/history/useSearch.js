import { useMemo } from "react";

import useFilter from "../../features/lists/useFilter";
import { t } from "../../i18n";
import { createSearch } from "../../rules/search";
import { isBlank } from "../../rules/text";

/** The query, and once it has something to search for, its `matches` or its `error`. */
export default function useSearch(history) {
  const [query, setQuery] = useFilter("");
  const search = useMemo(() => createSearch(history, (room) => t(`room.${room}`)), [history]);
  const result = useMemo(
    () => (query && !isBlank(query) ? search.find(query) : null),
    [search, query],
  );
  return { query, setQuery, prepare: search.prepare, ...result };
}
