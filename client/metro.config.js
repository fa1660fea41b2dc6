const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Large data ships as a binary asset: decoding it from base64 is slow on Hermes.
config.resolver.assetExts.push("bin");

module.exports = config;
