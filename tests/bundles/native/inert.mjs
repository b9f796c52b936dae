/** A native module on which every method but those in `members` does nothing. */
export const inert = (members = {}, answer = () => undefined) =>
  new Proxy(members, { get: (_, name) => (name in members ? members[name] : answer) });
