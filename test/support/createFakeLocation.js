/** The location service. Tests change its fields as the traveler and the system would. */
export function createFakeLocation(fields) {
  const location = {
    permission: 'undetermined',
    // What the traveler chooses in the system's dialog.
    dialogResult: 'granted',
    areServicesEnabled: true,
    lastKnownPosition: null,
    currentPosition: { lat: 44.08, lon: -103.23 },
    fixDelayMs: 0,

    getPermission: async () => location.permission,
    async requestPermission() {
      location.permission = location.dialogResult;
      return location.permission;
    },
    hasServicesEnabled: async () => location.areServicesEnabled,
    getLastKnownPosition: async () => location.lastKnownPosition,
    getCurrentPosition: () =>
      new Promise((resolve) => {
        setTimeout(() => resolve(location.currentPosition), location.fixDelayMs);
      }),
    ...fields,
  };
  return location;
}
