import { readdirSync, readFileSync } from "node:fs";

/** All the JavaScript under src, as one text. */
export const appSource = () =>
  readdirSync("src", { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .map((file) => readFileSync(`src/${file}`, "utf8"))
    .join("\n");
