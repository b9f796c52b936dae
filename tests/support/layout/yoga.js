// Yoga ships as an ES module that reads `import.meta`, which Jest's `require` cannot run. Node's can.
const { createRequire } = process.getBuiltinModule("node:module");

export const { loadYoga, ...enums } = createRequire(`${process.cwd()}/`)("yoga-layout/load");
