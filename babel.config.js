// A browser runs worklets as plain functions, so its bundle need not carry their source as text.
module.exports = { presets: [["babel-preset-expo", { web: { reanimated: false } }]] };
