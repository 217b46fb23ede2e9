const { createEmitter } = require("./emitter");
const { disk } = require("./fileSystem");
const { recogniser } = require("./speech");

const launcher = createEmitter();
const quickActions = {
  __esModule: true,
  addListener: (listener) => launcher.addListener("tap", listener),
  tap: (id) => launcher.emit("tap", { id }),
  initial: undefined,
  setItems: jest.fn(async () => undefined),
};

/** Stands in for modules/copilot-system. */
const systemModule = {
  ...createEmitter(),
  reset() {
    Object.assign(systemModule, {
      events: [],
      searchItems: [],
      contentNames: new Map(),
    });
    quickActions.initial = undefined;
  },
  queue(type, value) {
    systemModule.events.push({ type, value });
    systemModule.emit("onEventQueued");
  },
  takeEvents: () => systemModule.events.splice(0),
  onDeviceSpeechLocales: async () => recogniser.installedLocales,
  replaceSearchItems: async (items) => void (systemModule.searchItems = items),
  describeContent: async (uri) => ({
    name: systemModule.contentNames.get(uri) ?? null,
    size: disk.files.get(uri).length,
  }),
};

/** Tests point this at their own server. Nothing listens on port 1. */
const weather = { origin: "http://127.0.0.1:1", relayed: false };

module.exports = { quickActions, systemModule, weather };
