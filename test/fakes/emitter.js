/** The listener half of an Expo native module. */
const createEmitter = () => {
  const listeners = new Set();
  return {
    addListener: (event, listener) => {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (event, payload) =>
      [...listeners]
        .filter((entry) => entry.event === event)
        .forEach(({ listener }) => listener(payload)),
  };
};

module.exports = { createEmitter };
