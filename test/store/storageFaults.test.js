import { openDirections } from '../../store/linkThunks';
import { syncSubmissions } from '../../store/queueThunks';
import { selectHasAreaData } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { withdrawSubmission } from '../../store/submissionThunks';
import { DEVICE_ID } from '../support/createPhone';
import { createStation } from '../support/factories';
import { advanceTime, startStore } from '../support/startStore';

const STORAGE_MESSAGE = 'Couldn’t save to your phone. Free up some storage and try again.';

/** Leaves the phone offline, with a changed setting, a saved area and a queued report. */
async function startWithData() {
  const app = await startStore();
  await app.run(settingsChanged({ units: 'km' }));
  await app.searchAround();
  await app.setOnline(false);
  await app.sendReport();
  return app;
}

describe('full storage', () => {
  test('the stored cache makes room for a report', async () => {
    const app = await startStore();
    await app.searchAround();
    await app.setOnline(false);
    app.phone.storage.capacityBytes = 1500;

    await app.sendReport();
    await app.restart();

    expect(app.getSubmissions()).toMatchObject([{ type: 'closed' }]);
  });

  test('a report that cannot be saved is refused, and not sent', async () => {
    const app = await startStore();
    app.phone.storage.capacityBytes = 0;

    expect(await app.sendReport()).toBe(STORAGE_MESSAGE);
    expect(app.getSubmissions()).toEqual([]);
    expect(app.server.requests).toEqual([]);
  });

  test('the report goes through once there is room', async () => {
    const app = await startStore();
    app.phone.storage.capacityBytes = 0;
    await app.sendReport();
    app.phone.storage.capacityBytes = Infinity;

    await app.sendReport();

    expect(app.database.reports).toHaveLength(1);
  });

  test('a withdrawal that cannot be saved says so, and keeps the report', async () => {
    const app = await startWithData();
    app.phone.storage.capacityBytes = 0;

    await app.run(withdrawSubmission(app.getSubmissions()[0].id));

    expect(app.getState().toast.message).toBe(STORAGE_MESSAGE);
    expect(app.getSubmissions()).toHaveLength(1);
  });

  test('directions still open', async () => {
    const app = await startStore();
    app.phone.storage.capacityBytes = 0;

    await app.run(openDirections(createStation(), 'ios'));

    expect(app.phone.linking.openUrl).toHaveBeenCalledTimes(1);
  });
});

describe('damaged storage', () => {
  // Outside production builds, redux-persist logs a value that it cannot parse.
  beforeAll(() => jest.spyOn(console, 'log').mockImplementation(() => {}));

  test.each([
    ['truncated JSON', (value) => value.slice(0, 200)],
    ['null', () => 'null'],
    ['a list', () => '[1]'],
    ['a station without reports', (value) => value.replace('reports', 'rep0rts')],
    ['areas without stations', (value) => value.replace('"stations"', '"stati0ns"')],
  ])('a cache that holds %s costs no setting or report', async (description, damage) => {
    const app = await startWithData();
    const { values } = app.phone.storage;
    values['persist:stationCache'] = damage(values['persist:stationCache']);

    await app.restart();

    expect(app.select(selectHasAreaData)).toBe(false);
    expect(app.getState().settings).toMatchObject({ units: 'km', deviceId: DEVICE_ID });
    expect(app.getSubmissions()).toMatchObject([{ type: 'closed' }]);
  });

  test('damaged settings recover the deviceId from a report', async () => {
    const app = await startWithData();
    app.phone.storage.values['persist:settings'] = '{"units';

    await app.restart();

    expect(app.getState().settings.deviceId).toBe(DEVICE_ID);
    expect(app.getSubmissions()).toHaveLength(1);
  });

  test('one damaged setting resets only itself', async () => {
    const storedValues = { 'persist:settings': '{"units":"\\"km\\"","radiusMiles":"-4"}' };

    const app = await startStore({ storedValues });

    expect(app.getState().settings).toMatchObject({ units: 'km', radiusMiles: 25 });
  });

  test('one damaged submission costs no other', async () => {
    const app = await startWithData();
    const { values } = app.phone.storage;
    values['persist:submissions'] = values['persist:submissions'].replace('[', '[null,7,');

    await app.restart();

    expect(app.getSubmissions()).toMatchObject([{ type: 'closed' }]);
  });

  test('sent reports come back from the server after their list is damaged', async () => {
    const app = await startStore();
    await app.sendReport();
    app.phone.storage.values['persist:submissions'] = '{"items';
    await app.restart();

    await app.run(syncSubmissions());

    expect(app.getSubmissions()).toMatchObject([{ type: 'closed', state: 'submitted' }]);
  });
});

describe('unreadable storage', () => {
  test('an unreadable cache costs no setting or report', async () => {
    const app = await startWithData();
    app.phone.storage.unreadableKeys = ['persist:stationCache'];

    await app.restart();

    expect(app.getState().settings.units).toBe('km');
    expect(app.getSubmissions()).toHaveLength(1);
  });

  test('settings and reports that failed to load once are not overwritten', async () => {
    const app = await startWithData();
    app.phone.storage.unreadableKeys = ['persist:settings', 'persist:submissions'];
    await app.restart();
    await app.sendReport({ type: 'other' });
    app.phone.storage.unreadableKeys = [];

    await app.restart();

    expect(app.getState().settings).toMatchObject({ units: 'km', deviceId: DEVICE_ID });
    expect(app.getSubmissions()).toMatchObject([{ type: 'closed' }]);
  });

  test('a report is refused with the advice to restart', async () => {
    const app = await startWithData();
    app.phone.storage.unreadableKeys = ['persist:submissions'];
    await app.restart();

    expect(await app.sendReport({ type: 'other' })).toBe(
      'Couldn’t read DumpScout’s data on this phone. Restart the app and try again.',
    );
  });

  test('settings that failed to load do not cost the saved stations', async () => {
    const app = await startWithData();
    app.phone.storage.unreadableKeys = ['persist:settings'];
    await app.restart();

    await app.run(openDirections(createStation(), 'ios'));
    await app.restart();

    expect(app.getResultIds()).toEqual(['node/1']);
  });

  test('a read that takes 20 s is waited for', async () => {
    const app = await startWithData();
    const { getItem } = app.phone.storage;
    app.phone.storage.getItem = (key) =>
      new Promise((resolve) => setTimeout(resolve, 20_000)).then(() => getItem(key));

    await Promise.all([app.restart(), advanceTime(20_100)]);

    expect(app.getSubmissions()).toHaveLength(1);
  });
});
