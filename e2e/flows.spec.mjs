import { FLOWS } from "../tests/flows/index.mjs";
import { test } from "./support/fixtures.mjs";

for (const [name, flow] of FLOWS) test(name, ({ app }) => flow(app));
