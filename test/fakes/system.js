const { recogniser } = require("./speech");

/** Stands in for modules/copilot-system. */
const systemModule = {
  onDeviceSpeechLocales: async () => recogniser.installedLocales,
  replaceSearchItems: async (items) => void (systemModule.searchItems = items),
  searchItems: [],
};

/** Tests point this at their own server. Nothing listens on port 1. */
const weather = { origin: "http://127.0.0.1:1", relayed: false };

module.exports = { systemModule, weather };
