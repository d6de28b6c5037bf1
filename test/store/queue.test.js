import { needsManualRetry } from '../../helpers/submissions';
import { handleMinuteTick } from '../../store/lifecycleThunks';
import { selectResults } from '../../store/selectors';
import { confirmStation, retrySubmission } from '../../store/submissionThunks';
import { createStation } from '../support/factories';
import { advanceTime, startStore } from '../support/startStore';

const getSentIds = (app) => app.server.getRequests('POST /reports').map(({ body }) => body.id);

async function tickMinutes(app, count) {
  for (let index = 0; index < count; index += 1) await app.run(handleMinuteTick());
}

async function reconnect(app) {
  await app.setOnline(false);
  await app.setOnline(true);
}

async function startWithExhaustedReport() {
  const app = await startStore();
  app.server.injectFault('unavailable', { count: 3 });
  await app.sendReport();
  await reconnect(app);
  await reconnect(app);
  return app;
}

test('a sent report lowers the score at once', async () => {
  const app = await startStore();
  await app.searchAround();

  await app.sendReport();

  expect(app.getSubmissions()).toMatchObject([{ state: 'submitted' }]);
  expect(app.select(selectResults)[0].reliability.score).toBe(35);
});

test.each([
  ['report', (app) => app.sendReport()],
  ['confirmation', (app) => app.run(confirmStation(createStation()))],
])('a %s made offline is sent when the connection returns', async (kind, submit) => {
  const app = await startStore({ isOnline: false });
  await submit(app);
  expect(app.getSubmissions()).toMatchObject([{ kind, state: 'pending_send' }]);

  await app.setOnline(true);

  expect(app.getSubmissions()).toMatchObject([{ kind, state: 'submitted' }]);
  expect(app.database[`${kind}s`]).toHaveLength(1);
});

test('on a slow connection, the traveler waits 6 s and the queue finishes the send', async () => {
  const app = await startStore();
  app.server.delayReplies(10_000);
  await app.sendReport();

  await advanceTime(6000);
  expect(app.getState().toast.message).toBe(
    'Report saved. It will send when you have a connection.',
  );

  await advanceTime(4000);
  expect(app.getSubmissions()).toMatchObject([{ state: 'submitted' }]);
});

test('a lost reply makes no second report', async () => {
  const app = await startStore();
  app.server.injectFault('lost_reply', { count: 1 });
  await app.sendReport();

  await reconnect(app);

  expect(app.getSubmissions()).toMatchObject([{ state: 'submitted' }]);
  expect(app.database.reports).toHaveLength(1);
});

describe('tries', () => {
  test.each(['unreachable', 'rate_limited', 'unavailable', 'timeout'])(
    'the fault %s counts as one try',
    async (fault) => {
      const app = await startStore();
      app.server.injectFault(fault);

      await app.sendReport();
      await advanceTime(15_000);

      expect(app.getSubmissions()).toMatchObject([{ state: 'pending_send', attemptCount: 1 }]);
    },
  );

  test('time spent offline counts no tries', async () => {
    const app = await startStore({ isOnline: false });
    await app.sendReport();

    await tickMinutes(app, 3);
    await app.restart();

    expect(app.getSubmissions()).toMatchObject([{ attemptCount: 0 }]);
  });

  test('time spent connected with no data passing counts no further tries', async () => {
    const app = await startStore();
    app.server.injectFault('unreachable');
    await app.sendReport();

    await tickMinutes(app, 3);

    expect(app.getSubmissions()).toMatchObject([{ attemptCount: 1 }]);
  });

  test('a report is sent within a minute of a Wi-Fi login', async () => {
    const app = await startStore();
    app.server.injectFault('login_page', { count: 1 });
    await app.sendReport();

    await tickMinutes(app, 1);

    expect(app.getSubmissions()).toMatchObject([{ state: 'submitted' }]);
  });

  test('a Wi-Fi login page counts no tries', async () => {
    const app = await startStore();
    app.server.injectFault('login_page');
    await app.sendReport();

    await tickMinutes(app, 3);

    expect(app.getSubmissions()).toMatchObject([{ state: 'pending_send', attemptCount: 0 }]);
  });

  test('after three tries with one id, not even a restart sends it again', async () => {
    const app = await startWithExhaustedReport();

    await reconnect(app);
    await app.restart();

    const [report] = app.getSubmissions();
    expect(getSentIds(app)).toEqual([report.id, report.id, report.id]);
    expect(needsManualRetry(report)).toBe(true);
  });

  test('a manual retry sends it', async () => {
    const app = await startWithExhaustedReport();

    await app.run(retrySubmission(app.getSubmissions()[0].id));

    expect(app.getSubmissions()).toMatchObject([{ state: 'submitted' }]);
  });

  test('a report out of tries does not block a later one', async () => {
    const app = await startWithExhaustedReport();

    await app.sendReport({ type: 'other' });

    expect(app.database.reports).toMatchObject([{ type: 'other' }]);
  });
});

describe('order', () => {
  async function startWithTwoQueuedReports() {
    const app = await startStore({ isOnline: false });
    await app.sendReport({ type: 'closed' });
    await app.sendReport({ type: 'other' });
    return app;
  }

  test('reports go one at a time, oldest first', async () => {
    const app = await startWithTwoQueuedReports();
    app.server.delayReplies(1000);

    await app.setOnline(true);
    await tickMinutes(app, 1);
    expect(app.database.reports).toMatchObject([{ type: 'closed' }]);

    await advanceTime(1000);
    expect(app.database.reports).toMatchObject([{ type: 'closed' }, { type: 'other' }]);
  });

  test('a failure costs the reports behind it no try', async () => {
    const app = await startWithTwoQueuedReports();
    app.server.injectFault('unavailable');

    await app.setOnline(true);

    expect(app.getSubmissions()).toMatchObject([
      { type: 'other', attemptCount: 0 },
      { type: 'closed', attemptCount: 1 },
    ]);
  });
});
