import { AppState } from "react-native";
import { create } from "zustand";

import { toDay } from "../rules/dates";

const MINUTE_MS = 60_000;

export const useToday = create(() => toDay(Date.now()));

/** Keeps today current until the returned function is called. */
export function followClock() {
  let timer;
  // Each minute, not only at midnight: timers pause in sleep, and people change the clock.
  function tick() {
    clearTimeout(timer);
    useToday.setState(toDay(Date.now()), true);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  tick();
  const foreground = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
