/** The one place that reads the clock. */
export const now = () => new Date().toISOString();
