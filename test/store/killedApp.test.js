import { syncSubmissions } from '../../store/queueThunks';
import { deleteAllData } from '../../store/dataDeletionThunks';
import { withdrawSubmission } from '../../store/submissionThunks';
import { startStore } from '../support/startStore';

const getIds = (items) => items.map(({ id }) => id);

/**
 * Runs `act` once for each I/O step that it takes, killing the app at that step, and once more to
 * its end. Each time, restarts the app and calls `check(app)`.
 */
async function killAtEachStep({ prepare, act, check }) {
  for (let stepCount = 0, isKilled = true; isKilled; stepCount += 1) {
    const app = await startStore();
    await prepare?.(app);

    app.phone.process.killAfterSteps(stepCount);
    await act(app);
    isKilled = app.phone.process.isKilled();

    await app.restart();
    await check(app);
  }
}

test('killed while reporting, the phone and the server hold the same reports', async () => {
  const reportCounts = [];

  await killAtEachStep({
    act: (app) => app.sendReport(),
    check(app) {
      expect(getIds(app.getSubmissions())).toEqual(getIds(app.database.reports));
      reportCounts.push(app.database.reports.length);
    },
  });

  // The first step saves the report. From then on, it arrives exactly once.
  expect(reportCounts.join('')).toMatch(/^01{4,}$/);
});

test('killed while withdrawing, the phone and the server hold the same reports', async () => {
  const reportCounts = [];

  await killAtEachStep({
    prepare: (app) => app.sendReport(),
    act: (app) => app.run(withdrawSubmission(app.getSubmissions()[0].id)),
    check(app) {
      expect(getIds(app.getSubmissions())).toEqual(getIds(app.database.reports));
      reportCounts.push(app.database.reports.length);
    },
  });

  expect(reportCounts.join('')).toMatch(/^10{4,}$/);
});

test('killed while deleting data, no report is left that the phone cannot delete', async () => {
  await killAtEachStep({
    async prepare(app) {
      await app.sendReport({ type: 'closed' });
      app.server.injectFault('unreachable', { count: 1 });
      await app.sendReport({ type: 'other' });
    },
    act: (app) => app.run(deleteAllData()),
    async check(app) {
      await app.run(syncSubmissions());
      expect(getIds(app.getSubmissions()).reverse()).toEqual(getIds(app.database.reports));
    },
  });
});
