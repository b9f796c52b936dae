import { reloadAppAsync } from "expo";

/** The zone that the phone is in now. */
export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Hermes's dates stay in the zone that it started in, so only a reload enters a new one. */
export const reloadForZone = () => reloadAppAsync("The time zone changed");
