module.exports = {
  presets: ["babel-preset-expo"],
  env: { test: { plugins: ["./test/phone/transform-dynamic-import.js"] } },
};
