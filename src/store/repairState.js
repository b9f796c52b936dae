import { createWriteQueue } from "./writeQueue";
import {
  createRepair,
  editRepair,
  markRepairDone,
  reopenRepair,
  startRepair,
} from "../rules/repair";
import { countByStatus, scoreChange } from "../rules/score";
import { DEFAULT_SETTINGS } from "../rules/settings";
import { createRepairStorage, StorageFullError } from "../services/repairStorage";

const UNREADABLE = { kind: "unreadable", readable: [], hasBackup: false };
const now = () => new Date().toISOString();

/**
 * The saved state and every action on it. State changes only after its write has succeeded.
 * An action never rejects: it gives `{ problem }` where nothing was saved.
 */
export const repairState = (storage, newId) => (set, get) => {
  const repairStorage = createRepairStorage(storage);
  const inTurn = createWriteQueue(storage.otherTabs);

  async function load() {
    const { hasDocument, ...saved } = await repairStorage.load();
    // iOS rejects an unreadable value once and then calls it missing. That is no fresh install.
    if (hasDocument || get().fault !== UNREADABLE) set({ ...saved, isLoaded: true });
  }

  const loadOrReport = () => load().catch(() => set({ fault: UNREADABLE, isLoaded: true }));

  const attempt = (task) =>
    inTurn(task).catch((error) => ({
      problem: error instanceof StorageFullError ? "storageFull" : "saveFailed",
    }));

  const act = (change) =>
    attempt(async () => {
      if (storage.otherTabs) await load();
      if (get().fault) return { problem: "saveFailed" };
      return (await change(get())) ?? {};
    });

  async function commit(repairs, save = repairStorage.saveRepairs) {
    await save(repairs, get().settings);
    set({ repairs, fault: null });
  }

  const replace = (id, change, save) =>
    act(async ({ repairs }) => {
      const before = repairs.find((repair) => repair.id === id);
      const after = before && change(before, now());
      if (!after) return { problem: "outOfDate" };

      await commit(
        repairs.map((repair) => (repair === before ? after : repair)),
        save,
      );
      const score = scoreChange(countByStatus(repairs), before.status, after.status);
      return { before, after, score };
    });

  storage.otherTabs?.onChange(() => attempt(load));

  return {
    isLoaded: false,
    fault: null,
    repairs: [],
    settings: DEFAULT_SETTINGS,

    open: () => inTurn(loadOrReport),

    add: (details) =>
      act(async ({ repairs }) => {
        const after = createRepair(newId(), details, now());
        await commit([...repairs, after], repairStorage.saveRepairsWithinLimit);
        return { after };
      }),

    edit: (id, changes) =>
      replace(
        id,
        (repair, at) => editRepair(repair, changes, at),
        repairStorage.saveRepairsWithinLimit,
      ),

    start: (id) => replace(id, startRepair),
    markDone: (id, completion) =>
      replace(id, (repair, at) => markRepairDone(repair, completion, at)),
    reopen: (id) => replace(id, reopenRepair),

    remove: (id) => act(({ repairs }) => commit(repairs.filter((repair) => repair.id !== id))),

    changeSettings: (changes) =>
      act(async ({ settings: current }) => {
        const settings = { ...current, ...changes };
        await repairStorage.saveSettings(settings);
        set({ settings });
      }),

    deleteAllData: () =>
      act(async ({ repairs, settings }) => {
        await repairStorage.erase(repairs, settings);
        set({ repairs: [], settings: DEFAULT_SETTINGS });
      }),

    /** Writes over a bad document, with its readable repairs or with none. */
    recover: ({ keepReadable }) =>
      attempt(async () => {
        // Another tab may have recovered already.
        if (storage.otherTabs) await loadOrReport();
        const { fault } = get();
        if (fault) await commit(keepReadable ? fault.readable : []);
        return {};
      }),
  };
};
