import type { Speech } from "../bindings/voice";

/** Browsers send speech to a server, so the app does not listen there. */
const speech: Speech = {
  prepare: async () => ({ problem: "browser" }),
  isPermitted: async () => false,
  downloadModel: async () => undefined,
  listen: () => () => undefined,
};

export { speech };
