// The OS remembers a permission across launches, apart from the app's own data.
const PERMISSION_KEY = 'preview:permission';

const waitForever = () => new Promise(() => {});

export function createLocation(scenario) {
  const readPermission = () => localStorage.getItem(PERMISSION_KEY) ?? scenario.permission;
  const isAvailable = () => readPermission() === 'granted' && scenario.services === 'on';

  return {
    getPermission: async () => readPermission(),

    async requestPermission() {
      if (['granted', 'blocked'].includes(readPermission())) return readPermission();
      if (scenario.answer === 'never') return waitForever();
      localStorage.setItem(PERMISSION_KEY, scenario.answer);
      return scenario.answer;
    },

    hasServicesEnabled: async () => scenario.services === 'on',

    getLastKnownPosition: async () =>
      isAvailable() && scenario.fix === 'ok' ? scenario.position : null,

    async getCurrentPosition() {
      if (!isAvailable() || scenario.fix === 'error') throw new Error('Location is unavailable.');
      return scenario.fix === 'never' ? waitForever() : scenario.position;
    },
  };
}

/** Acts as a user who changes the permission in the OS settings and returns to the app. */
export function setPermission(permission) {
  localStorage.setItem(PERMISSION_KEY, permission);
  document.dispatchEvent(new Event('visibilitychange'));
}
