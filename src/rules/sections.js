/** Deals repairs, in their order, into `{ key, data }` sections, and drops the empty ones. */
export function sectionsOf(repairs, keys, keyOf) {
  const sections = new Map(keys.map((key) => [key, { key, data: [] }]));
  for (const repair of repairs) sections.get(keyOf(repair)).data.push(repair);
  return [...sections.values()].filter(({ data }) => data.length > 0);
}

/** The sections cut down to their first `count` repairs. */
export function firstRows(sections, count) {
  let left = count;
  return sections.flatMap((section) => {
    const data = section.data.slice(0, left);
    left -= data.length;
    return data.length > 0 ? { ...section, data } : [];
  });
}
