import { test } from "@jest/globals";

import { FLOWS } from "../flows/index.mjs";
import { app } from "../support/phoneDriver";

test.each(FLOWS)("%s", (_name, flow) => flow(app));
