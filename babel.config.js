module.exports = function getBabelConfig(api) {
  // Jest compiles no CSS, so NativeWind's transform has no effect there.
  if (api.env("test")) return { presets: ["babel-preset-expo"] };

  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  };
};
