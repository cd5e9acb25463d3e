const babelJest = require("babel-jest");

/** Compiles as Metro does for a phone, which is also far less work than the preset's default. */
function createTransformer({ platform }) {
  return babelJest.createTransformer({
    caller: { name: "metro", bundler: "jest", platform, engine: "hermes" },
    // A library's modules load when they are first used, so the many that the app never uses are never compiled.
    overrides: [{ test: /node_modules/, presets: [["babel-preset-expo", { lazyImports: () => true }]] }],
  });
}

module.exports = { createTransformer };
