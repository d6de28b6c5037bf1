import { DAY_MS, toLocalDate } from '../../helpers/dates';
import { syncSubmissions } from '../../store/queueThunks';
import { selectIsSavedDataFresh, selectResults } from '../../store/selectors';
import { confirmStation } from '../../store/submissionThunks';
import { createStation } from '../support/factories';
import { startStore } from '../support/startStore';

describe.each([
  ['ahead', DAY_MS, '2026-06-16'],
  ['behind', -DAY_MS, '2026-06-14'],
])('a clock that is a day %s', (direction, offsetMs, phoneDate) => {
  async function startWithWrongClock() {
    const app = await startStore();
    app.phone.shiftClock(offsetMs);
    await app.restart();
    return app;
  }

  test('a report for the phone’s today is accepted', async () => {
    const app = await startWithWrongClock();

    await app.sendReport({ seenOn: toLocalDate(Date.now()) });

    expect(app.database.reports).toMatchObject([{ seenOn: phoneDate }]);
  });

  test('a confirmation makes the station fresh as of today', async () => {
    const app = await startWithWrongClock();
    await app.searchAround();

    await app.run(confirmStation(createStation()));

    expect(app.select(selectResults)[0].reliability).toMatchObject({
      score: 75,
      lastCheck: { verb: 'Confirmed', ageInDays: 0 },
    });
  });

  test('another traveler’s report of today counts', async () => {
    const app = await startWithWrongClock();
    app.database.addReport({ seenOn: '2026-06-15' });

    await app.searchAround();

    expect(app.select(selectResults)[0].reliability.score).toBe(35);
  });

  test('a duplicate is caught offline after a sync', async () => {
    const app = await startWithWrongClock();
    await app.sendReport();
    await app.run(syncSubmissions());
    await app.setOnline(false);

    expect(await app.sendReport()).toBe('You already reported this today.');
  });

  test('stations saved before the clock changed are shown, but not as fresh', async () => {
    const app = await startStore();
    await app.searchAround();
    await app.setOnline(false);

    app.phone.shiftClock(offsetMs);
    await app.restart();

    expect(app.getResultIds()).toEqual(['node/1']);
    expect(app.select(selectIsSavedDataFresh)).toBe(false);
  });

  test('a report queued before the clock changed is sent', async () => {
    const app = await startStore({ isOnline: false });
    await app.sendReport();
    app.phone.shiftClock(offsetMs);

    await app.setOnline(true);

    expect(app.database.reports).toMatchObject([{ seenOn: '2026-06-15' }]);
  });
});

test('a date that the server refuses points at the phone’s clock', async () => {
  const app = await startStore();

  const message = await app.sendReport({ seenOn: '2026-06-17' });

  expect(message).toBe('This wasn’t accepted. Check that your phone’s date is right.');
});
