export const SETTINGS_FLOWS = [
  {
    'settings-default': async (device) => {
      await device.launchOnResults();
      await device.openTab('Settings');
    },
    'settings-units-picker': (device) => device.pressButton(/^Units/),
    'settings-radius-picker': async (device) => {
      await device.pressButton('Cancel');
      await device.pressButton(/^Search radius/);
    },
    'settings-delete-dialog': async (device) => {
      await device.pressButton('Cancel');
      await device.pressButton('Delete my data');
    },
    'settings-delete-failed': async (device) => {
      await device.network.disconnect();
      await device.pressButton('Delete everything');
      await device.waitForText('Couldn’t delete your data');
    },
    'settings-cache-cleared': async (device) => {
      await device.pressButton('Cancel');
      await device.pressButton(/^Clear cached stations/);
    },
  },
];

export const CRASH_FLOWS = [
  {
    crash: async (device) => {
      await device.launch({ crash: 'map' });
      await device.pressButton('Not now');
      await device.waitForText('Restart');
    },
  },
];
