import { decodeDocument, decodeSettings, encodeDocument, encodeSettings } from "./documentFormat";
import { DEFAULT_SETTINGS } from "../rules/settings";

const DOCUMENT_KEY = "homeRepair.document";
const SETTINGS_KEY = "homeRepair.settings";
const BACKUP_KEY = "homeRepair.backup";

// Android saves a value over about 2 MiB and then cannot read it. The gap is for status moves.
export const MAX_DOCUMENT_BYTES = 1_700_000;

export class StorageFullError extends Error {}

const NO_DOCUMENT = { repairs: [], settings: null, damage: null };

// Most of a document is ASCII, a byte each, and only the rest is worth encoding.
function bytesOf(text) {
  const rest = text.replace(/[ -~]+/g, "");
  return text.length - rest.length + new TextEncoder().encode(rest).length;
}

/** Reads and writes the three storage keys. Calls must not overlap; a failed write rejects. */
export function createRepairStorage(storage) {
  // The document as last read or written, so that the same text is never decoded twice.
  let known = { text: null, ...NO_DOCUMENT };

  async function writeDocument(text, repairs, settings) {
    await storage.setItem(DOCUMENT_KEY, text);
    known = { text, repairs, settings, damage: null };
  }

  const saveRepairs = (repairs, settings) =>
    writeDocument(encodeDocument(repairs, settings), repairs, settings);

  async function describeFault({ text, repairs, damage }) {
    const hasBackup = await storage.setItem(BACKUP_KEY, text).then(
      () => true,
      () => false,
    );
    return { kind: damage, readable: repairs, hasBackup };
  }

  return {
    /** Rejects where the document cannot be read. A bad one is copied to the backup key. */
    async load() {
      const [text, settingsText] = await Promise.all([
        storage.getItem(DOCUMENT_KEY),
        storage.getItem(SETTINGS_KEY).catch(() => null),
      ]);
      if (text !== known.text) {
        known = { text, ...(text === null ? NO_DOCUMENT : decodeDocument(text)) };
      }
      return {
        repairs: known.damage ? [] : known.repairs,
        settings: decodeSettings(settingsText) ?? known.settings ?? DEFAULT_SETTINGS,
        fault: known.damage && (await describeFault(known)),
        hasDocument: text !== null,
      };
    },

    saveRepairs,

    async saveRepairsWithinLimit(repairs, settings) {
      const text = encodeDocument(repairs, settings);
      const bytes = bytesOf(text);
      if (bytes > MAX_DOCUMENT_BYTES && bytes > bytesOf(known.text ?? "")) {
        throw new StorageFullError();
      }
      await writeDocument(text, repairs, settings);
    },

    saveSettings: (settings) => storage.setItem(SETTINGS_KEY, encodeSettings(settings)),

    /** The document goes last and holds the settings until then, so a failure loses neither. */
    async erase(repairs, settings) {
      await storage.removeItem(BACKUP_KEY);
      await saveRepairs(repairs, settings);
      await storage.removeItem(SETTINGS_KEY);
      await storage.removeItem(DOCUMENT_KEY);
      known = { text: null, ...NO_DOCUMENT };
    },
  };
}
