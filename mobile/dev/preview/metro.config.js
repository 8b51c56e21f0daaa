const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.resolve(__dirname, "../../..");
const config = getDefaultConfig(__dirname);

config.watchFolders = ["mobile", "node_modules"].map(name => path.join(repositoryRoot, name));
config.resolver.assetExts.push("riv", "wasm");

module.exports = config;
