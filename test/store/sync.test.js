import { syncSubmissions } from '../../store/queueThunks';
import { DEVICE_ID } from '../support/createPhone';
import { advanceTime, startStore } from '../support/startStore';

test.each(['resolved', 'rejected'])('a moderator’s decision "%s" arrives', async (state) => {
  const app = await startStore();
  await app.sendReport();
  app.database.reports[0].state = state;

  await app.run(syncSubmissions());

  expect(app.getSubmissions()).toMatchObject([{ state }]);
});

test('submissions that only the server holds are restored', async () => {
  const app = await startStore();
  app.database.addReport({ deviceId: DEVICE_ID });
  app.database.addConfirmation({ deviceId: DEVICE_ID });

  await app.run(syncSubmissions());

  expect(app.getSubmissions()).toMatchObject([
    { kind: 'report', state: 'submitted' },
    { kind: 'confirmation', state: 'submitted' },
  ]);
});

test('a report deleted on the server leaves the phone', async () => {
  const app = await startStore();
  await app.sendReport();
  app.database.reports = [];

  await app.run(syncSubmissions());

  expect(app.getSubmissions()).toEqual([]);
});

test.each([
  ['unreachable', 'pending_send'],
  ['lost_reply', 'submitted'],
])('a report that met the fault %s is %s after a sync', async (fault, state) => {
  const app = await startStore();
  app.server.injectFault(fault, { count: 1 });
  await app.sendReport();

  await app.run(syncSubmissions());

  expect(app.getSubmissions()).toMatchObject([{ state }]);
});

test('a slow sync does not drop a report made meanwhile', async () => {
  const app = await startStore();
  app.server.delayReplies(3000, { count: 1 });
  await app.run(syncSubmissions());
  await app.sendReport();

  await advanceTime(3000);

  expect(app.getSubmissions()).toMatchObject([{ state: 'submitted' }]);
});

test.each([
  ['login_page', 'offline'],
  ['unavailable', 'busy'],
])('the fault %s gives the status %s and changes nothing', async (fault, status) => {
  const app = await startStore();
  await app.sendReport();
  app.server.injectFault(fault);

  expect(await app.run(syncSubmissions())).toBe(status);
  expect(app.getSubmissions()).toMatchObject([{ state: 'submitted' }]);
});
