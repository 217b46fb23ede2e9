const location = {
  reset() {
    Object.assign(location, {
      enabled: true,
      status: "undetermined",
      answer: "denied",
      canAskAgain: true,
      position: null,
      watchers: new Set(),
    });
  },
  /** Grants permission when asked, and puts the device here. */
  allowAt(lat, lon) {
    location.answer = "granted";
    location.position = { coords: { latitude: lat, longitude: lon } };
    location.watchers.forEach((watcher) => watcher(location.position));
  },
};

const permission = async () => ({
  status: location.status,
  canAskAgain: location.canAskAgain,
});

const expoLocation = {
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => location.enabled,
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: () => {
    location.status = location.answer;
    return permission();
  },
  getLastKnownPositionAsync: async () => location.position,
  watchPositionAsync: async (_, watcher) => {
    location.watchers.add(watcher);
    return { remove: () => location.watchers.delete(watcher) };
  },
};

module.exports = { expoLocation, location };
