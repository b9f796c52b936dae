import { ACCEPTANCE } from "../tests/support/acceptance.mjs";
import { test } from "./support/fixtures.mjs";

for (const [name, check] of Object.entries(ACCEPTANCE)) test(name, ({ app }) => check(app));
