const phone = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
    transform: { ...transform, "\\.mjs$": "babel-jest" },
  };
};

module.exports = { projects: [phone("ios"), phone("android")], testTimeout: 120_000 };
