const JANUARY_AND_JULY = [0, 6];

/** Tells zones apart by their offsets. */
export const deviceZone = () =>
  JANUARY_AND_JULY.map((month) => new Date(2026, month).getTimezoneOffset()).join();

/** A browser's dates follow the device at once. */
export const reloadForZone = null;
