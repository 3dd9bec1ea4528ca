const { importPartsByName } = require("./scripts/kit-parts");

module.exports = {
  presets: [
    // zustand reads import.meta, and oRPC has static class blocks.
    ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
    "nativewind/babel",
  ],
  plugins: ["@babel/plugin-transform-class-static-block", importPartsByName],
};
