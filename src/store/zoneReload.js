import { create } from "zustand";

import { isActive } from "../rules/repair";
import { reloadForZone } from "../services/timeZone";
import { useClock } from "./useClock";
import { useRepairStore } from "./useRepairStore";
import { useToast } from "./useToast";

const useOpenDrafts = create(() => 0);

/** Holds a reload back until the returned function is called. */
export function holdDraft() {
  useOpenDrafts.setState((count) => count + 1);
  return () => useOpenDrafts.setState((count) => count - 1);
}

function wouldLoseSomething() {
  const { repairs, reopened } = useRepairStore.getState();
  return (
    useOpenDrafts.getState() > 0 ||
    useToast.getState().toast !== null ||
    repairs.some((repair) => isActive(repair) && reopened.has(repair.id))
  );
}

async function reloadIfDue() {
  if (!useClock.getState().hasLeftZone) return;
  await useRepairStore.getState().settle();
  if (!wouldLoseSomething()) reloadForZone();
}

/** Reloads after a change of zone, once that loses no draft, write, Undo or Put back. */
export function watchForNewZone() {
  const stops = [useClock, useOpenDrafts, useToast].map((store) => store.subscribe(reloadIfDue));
  return () => stops.forEach((stop) => stop());
}
