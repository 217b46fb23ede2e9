const { createEmitter } = require("./emitter");

const recogniser = {
  ...createEmitter(),
  reset() {
    Object.assign(recogniser, {
      granted: true,
      installedLocales: ["de-DE", "en-GB"],
      start: jest.fn(),
      abort: jest.fn(),
      androidTriggerOfflineModelDownload: jest.fn(async () => ({
        status: "opened_dialog",
      })),
    });
  },
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({
    installedLocales: recogniser.installedLocales,
  }),
  getMicrophonePermissionsAsync: async () => ({ granted: recogniser.granted }),
  requestMicrophonePermissionsAsync: async () => ({
    granted: recogniser.granted,
  }),
};

module.exports = { recogniser };
