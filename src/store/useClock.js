import { AppState } from "react-native";
import { create } from "zustand";

import { toDay } from "../rules/dates";
import { deviceZone, reloadForZone } from "../services/timeZone";
import { now } from "./now";

const MINUTE_MS = 60_000;

/** Today, and the `zone` that dates are in. `hasLeftZone` says that the phone is in another. */
export const useClock = create(() => ({
  today: toDay(now()),
  zone: deviceZone(),
  hasLeftZone: false,
}));

function readClock({ zone }) {
  const today = toDay(now());
  return reloadForZone
    ? { today, hasLeftZone: deviceZone() !== zone }
    : { today, zone: deviceZone() };
}

/** Keeps the clock current until the returned function is called. */
export function followClock() {
  let timer;
  // Each minute, not only at midnight: timers pause in sleep, and people change the clock.
  function tick() {
    clearTimeout(timer);
    useClock.setState(readClock);
    timer = setTimeout(tick, MINUTE_MS - (Date.parse(now()) % MINUTE_MS));
  }

  tick();
  const foreground = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
