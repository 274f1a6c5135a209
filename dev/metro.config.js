const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [releaseConfig.projectRoot];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// Metro cannot serve a lazy chunk from outside its project root, so `import()` targets stay in the main bundle.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) => rewriteRequestUrl(url).replace("lazy=true", "lazy=false");

module.exports = config;
