const { getDefaultConfig } = require("expo/metro-config");
const { withWeatherRelay } = require("./scripts/weatherRelay");

const config = getDefaultConfig(__dirname);

// SQLite's browser build is a wasm file.
config.resolver.assetExts.push("wasm");

config.server.enhanceMiddleware = (middleware) => withWeatherRelay(middleware);

module.exports = config;
