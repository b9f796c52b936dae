// What a person does and sees, written once for the browser and both phone presets.
import acceptance from "./acceptance.mjs";
import forms from "./forms.mjs";
import history from "./history.mjs";
import markDone from "./markDone.mjs";
import planning from "./planning.mjs";
import recovery from "./recovery.mjs";

const AREAS = { acceptance, forms, history, markDone, planning, recovery };

/** Pairs of a name and a function that takes a driver. */
export const FLOWS = Object.entries(AREAS).flatMap(([area, flows]) =>
  Object.entries(flows).map(([name, flow]) => [`${area}: ${name}`, flow]),
);
