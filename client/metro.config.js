const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Large data ships as a binary asset: decoding it from base64 is slow on Hermes.
config.resolver.assetExts.push("bin");
// The word filter's ES module wrapper relies on Node's reading of a default import, not Metro's.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === "obscenity" ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

module.exports = config;
