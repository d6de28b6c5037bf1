import * as fc from 'fast-check';

import { isPending, needsManualRetry } from '../../helpers/submissions';
import { handleMinuteTick } from '../../store/lifecycleThunks';
import { syncSubmissions } from '../../store/queueThunks';
import { deleteAllData } from '../../store/dataDeletionThunks';
import { confirmStation, retrySubmission, withdrawSubmission } from '../../store/submissionThunks';
import { createStation } from '../support/factories';
import { advanceTime, startStore } from '../support/startStore';
import { resetClock } from '../support/testHooks';

const STATIONS = [createStation(), createStation({ id: 'node/2' })];
const REPLY_DELAY_MS = 3000;

// A submission's key is what makes it a duplicate, since a sequence takes less than 24 hours.
const getKey = ({ stationId, type = 'confirmation' }) => `${stationId} ${type}`;
const getSortedKeys = (submissions) => submissions.map(getKey).sort();
const getSortedIds = (submissions) => submissions.map(({ id }) => id).sort();
const getServerRows = ({ database }) => [...database.reports, ...database.confirmations];

const waitForReplies = () => advanceTime(60_000);

// Each step acts on the app, and records in `expectedKeys` what the traveler means to exist.
const STEPS = {
  async report(app, expectedKeys, { stationId, type }) {
    await app.sendReport({ type }, createStation({ id: stationId }));
    expectedKeys.add(getKey({ stationId, type }));
  },
  async confirm(app, expectedKeys, { stationId }) {
    await app.run(confirmStation(createStation({ id: stationId })));
    expectedKeys.add(getKey({ stationId }));
  },
  async withdraw(app, expectedKeys, { index }) {
    const submissions = app.getSubmissions();
    if (submissions.length === 0) return;
    const submission = submissions[index % submissions.length];
    await app.run(withdrawSubmission(submission.id));
    expectedKeys.delete(getKey(submission));
  },
  /** Told of a failure, the traveler tries again. Offline, nothing is sent and nothing changes. */
  async deleteData(app, expectedKeys) {
    const { deviceId } = app.getState().settings;
    do {
      await app.run(deleteAllData());
      await waitForReplies();
    } while (app.phone.isOnline && app.getState().settings.deviceId === deviceId);
    if (app.phone.isOnline) expectedKeys.clear();
  },
  /** The server deletes, and the app is killed before the reply. Unsent submissions stay queued. */
  async restartDuringDeletion(app, expectedKeys) {
    if (!app.phone.isOnline) return;
    app.server.clearFaults();
    await waitForReplies();
    app.server.delayReplies(REPLY_DELAY_MS, { count: 1 });
    await app.run(deleteAllData());
    expectedKeys.clear();
    for (const pending of app.getSubmissions().filter(isPending)) expectedKeys.add(getKey(pending));
    await app.restart();
    await app.run(syncSubmissions());
  },
  goOffline: (app) => app.setOnline(false),
  goOnline: (app) => app.setOnline(true),
  loseReplies: (app, expectedKeys, { count }) => app.server.injectFault('lost_reply', { count }),
  failRequests: (app, expectedKeys, { count }) => app.server.injectFault('unavailable', { count }),
  // The steps after this one, including a restart, happen while a request is in flight.
  delayReplies: (app, expectedKeys, { count }) =>
    app.server.delayReplies(REPLY_DELAY_MS, { count }),
  waitForReplies,
  tickMinute: (app) => app.run(handleMinuteTick()),
  openMyReports: (app) => app.run(syncSubmissions()),
  restart: (app) => app.restart(),
};

const stepArbitrary = fc.record({
  // The traveler's own actions are listed again to make them more frequent.
  name: fc.constantFrom(...Object.keys(STEPS), 'report', 'report', 'confirm', 'withdraw'),
  stationId: fc.constantFrom('node/1', 'node/2'),
  type: fc.constantFrom('closed', 'fee_wrong'),
  index: fc.nat(5),
  count: fc.integer({ min: 1, max: 4 }),
});

/** Restores the connection and taps every Retry button. It does not sync, which could hide a loss. */
async function drainQueue(app) {
  app.server.clearFaults();
  await waitForReplies();
  await app.setOnline(false);
  await app.setOnline(true);
  for (const { id } of app.getSubmissions().filter(needsManualRetry)) {
    await app.run(retrySubmission(id));
  }
}

test('after any sequence, the phone and the server agree: nothing lost, doubled or brought back', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      resetClock();
      const app = await startStore({ stations: STATIONS });
      const expectedKeys = new Set();

      for (const step of steps) await STEPS[step.name](app, expectedKeys, step);
      await drainQueue(app);

      const { items } = app.getState().submissions;
      expect(getSortedKeys(getServerRows(app))).toEqual([...expectedKeys].sort());
      expect(getSortedIds(items)).toEqual(getSortedIds(getServerRows(app)));
      expect(items.filter(({ state }) => state !== 'submitted')).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20260615, numRuns: 100 });
});
