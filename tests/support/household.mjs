import { createHash } from "node:crypto";

import { aRepair, many } from "./samples.mjs";

const DAY_MS = 86_400_000;
const ROOMS = ["kitchen", "bathroom", "bedroom", "balcony", "living", "utility"];
const FAULTS = ["Dripping", "Loose", "Cracked", "Noisy", "Sticking", "Rusty", "Blocked", "Worn"];
const THINGS = ["tap", "hinge", "tile", "boiler", "door", "railing", "drain", "façade lamp", "fan"];
const WORDS = "check the seal and order a part from the shop before calling the plumber".split(" ");

/** Ten years of repairs, a third of them active and one in twelve with a long note. */
export function household(size, seed, now = Date.now()) {
  let draws = 0;
  const hash = () => createHash("sha256").update(`${seed}/${draws++}`).digest();
  const below = (limit) => hash().readUInt32BE() % limit;
  const pick = (options) => options[below(options.length)];
  const moment = (time) => new Date(time).toISOString();
  const uuid = () =>
    hash()
      .toString("hex", 0, 16)
      .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");

  return many(size, (index) => {
    const created = now - (10 + below(3640)) * DAY_MS - below(DAY_MS);
    const status = index % 3 ? "done" : pick(["open", "open", "in_progress"]);
    return aRepair(uuid(), {
      title: `${pick(FAULTS)} ${pick(THINGS)}`,
      room: pick(ROOMS),
      priority: pick(["low", "medium", "high"]),
      status,
      estimatedCost: below(5) ? below(40_000) / 100 : null,
      dueDate: below(3) ? moment(now + (below(120) - 30) * DAY_MS).slice(0, 10) : null,
      note: many(below(12) ? below(14) : 150, () => pick(WORDS)).join(" "),
      createdAt: moment(created),
      updatedAt: moment(created),
      startedAt: status === "open" ? null : moment(created + DAY_MS),
      ...(status === "done" && {
        finalCost: below(50_000) / 100,
        completedAt: moment(created + (2 + below(7)) * DAY_MS),
      }),
    });
  });
}
