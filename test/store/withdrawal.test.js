import { handleMinuteTick } from '../../store/lifecycleThunks';
import { syncSubmissions } from '../../store/queueThunks';
import { selectResults } from '../../store/selectors';
import { confirmStation, withdrawSubmission } from '../../store/submissionThunks';
import { createStation } from '../support/factories';
import { advanceTime, startStore } from '../support/startStore';

const withdrawNewest = (app) => app.run(withdrawSubmission(app.getSubmissions()[0].id));

function expectNothingStored(app) {
  expect(app.getState().submissions.items).toEqual([]);
  expect([...app.database.reports, ...app.database.confirmations]).toEqual([]);
}

test('withdrawing a report restores the score', async () => {
  const app = await startStore();
  await app.searchAround();
  await app.sendReport();

  await withdrawNewest(app);

  expect(app.select(selectResults)[0].reliability.score).toBe(50);
});

test('a withdrawn confirmation is deleted on both sides', async () => {
  const app = await startStore();
  await app.run(confirmStation(createStation()));

  await withdrawNewest(app);

  expectNothingStored(app);
});

test('a report withdrawn before it was sent is never sent', async () => {
  const app = await startStore({ isOnline: false });
  await app.sendReport();
  await withdrawNewest(app);

  await app.setOnline(true);

  expect(app.server.getRequests('POST /reports')).toEqual([]);
  expectNothingStored(app);
});

test('a report withdrawn in flight is deleted after its reply', async () => {
  const app = await startStore();
  app.server.delayReplies(3000, { count: 1 });
  await app.sendReport();

  await withdrawNewest(app);
  expect(app.server.getRequests('DELETE /reports/{id}')).toEqual([]);

  await advanceTime(3000);
  expectNothingStored(app);
});

test('a report whose reply was lost is deleted from the server', async () => {
  const app = await startStore();
  app.server.injectFault('lost_reply', { count: 1 });
  await app.sendReport();

  await withdrawNewest(app);

  expectNothingStored(app);
});

test.each(['lost_reply', 'unavailable', 'login_page'])(
  'a withdrawal is repeated after the fault %s',
  async (fault) => {
    const app = await startStore();
    await app.sendReport();
    app.server.injectFault(fault, { count: 1 });
    await withdrawNewest(app);

    await app.run(handleMinuteTick());

    expectNothingStored(app);
  },
);

test('a sync does not bring back a report that is being withdrawn', async () => {
  const app = await startStore();
  await app.sendReport();
  app.server.injectFault('unavailable', { route: 'DELETE /reports/{id}' });
  await withdrawNewest(app);

  await app.run(syncSubmissions());

  expect(app.getSubmissions()).toEqual([]);
});

test('a report withdrawn and made again offline is no duplicate', async () => {
  const app = await startStore();
  await app.sendReport({ note: 'first' });
  await app.setOnline(false);
  await withdrawNewest(app);
  await app.sendReport({ note: 'second' });

  await app.setOnline(true);

  expect(app.database.reports).toMatchObject([{ note: 'second' }]);
});

test('a report that a moderator has decided stays, with the decision', async () => {
  const app = await startStore();
  await app.sendReport();
  app.database.reports[0].state = 'resolved';

  await withdrawNewest(app);

  expect(app.getSubmissions()).toMatchObject([{ state: 'resolved' }]);
  expect(app.getState().toast.message).toBe(
    'A moderator already reviewed that report, so it stays.',
  );
});
