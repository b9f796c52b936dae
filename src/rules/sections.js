/** Deals repairs, in their order, into `{ key, data }` sections, and drops the empty ones. */
export function sectionsOf(repairs, keys, keyOf) {
  const sections = new Map(keys.map((key) => [key, { key, data: [] }]));
  for (const repair of repairs) sections.get(keyOf(repair)).data.push(repair);
  return [...sections.values()].filter(({ data }) => data.length > 0);
}
