const { recogniser } = require("./speech");

/** Stands in for modules/copilot-system. */
const systemModule = {
  onDeviceSpeechLocales: async () => recogniser.installedLocales,
};

module.exports = { systemModule };
