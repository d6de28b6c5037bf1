import { screen } from '@testing-library/react-native';

import { DEVICE_ID } from '../support/createPhone';
import { renderApp } from '../support/renderApp';
import { renderDetail } from '../support/renderDetail';
import {
  getButton,
  openMyReports,
  openTab,
  press,
  pullToRefresh,
  queryButton,
} from '../support/userActions';

async function renderWithReport(fields) {
  const app = await renderApp();
  app.database.addReport({ deviceId: DEVICE_ID, ...fields });
  await openMyReports();
  return app;
}

async function renderWithQueuedConfirmation() {
  const app = await renderDetail();
  await app.setOnline(false);
  await press('It worked');
  await press('See my reports');
  return app;
}

test('with no reports, it says how to make one', async () => {
  await renderApp();

  await openMyReports();

  expect(screen.getByText('No reports yet')).toBeVisible();
});

test('a report shows its type, station, note, date and state', async () => {
  await renderWithReport({ type: 'fee_wrong', note: 'Now $15' });

  for (const text of ['Fee wrong', 'Elk Creek Campground', '“Now $15”', 'Seen yesterday']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.getByText('Submitted')).toBeVisible();
});

test.each([
  ['resolved', 'Resolved'],
  ['rejected', 'Rejected'],
])('a pull shows that a report was %s, and it can no longer be withdrawn', async (state, label) => {
  const { database } = await renderWithReport();
  database.reports[0].state = state;

  await pullToRefresh();

  expect(screen.getByText(label)).toBeVisible();
  expect(queryButton('Withdraw')).toBeNull();
});

describe('withdrawing', () => {
  test('"Yes, withdraw" deletes the report', async () => {
    const { database } = await renderWithReport();
    await press('Withdraw');

    await press('Yes, withdraw');

    expect(database.reports).toEqual([]);
    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });

  test('"Keep it" deletes nothing', async () => {
    const { database } = await renderWithReport();
    await press('Withdraw');

    await press('Keep it');

    expect(database.reports).toHaveLength(1);
  });
});

describe('a queued submission', () => {
  test('is pending until the connection returns', async () => {
    const app = await renderWithQueuedConfirmation();
    expect(screen.getByText('Pending send')).toBeVisible();
    expect(screen.getByText('Offline: moderators’ decisions may be out of date')).toBeVisible();

    await app.setOnline(true);

    expect(screen.getByText('Submitted')).toBeVisible();
  });

  test('offers Retry after its third try', async () => {
    const app = await renderWithQueuedConfirmation();
    app.server.injectFault('unavailable', { route: 'POST /confirmations', count: 3 });
    await app.setOnline(true);
    expect(queryButton('Retry')).toBeNull();
    await pullToRefresh();

    await press('Retry');

    expect(screen.getByText('Submitted')).toBeVisible();
  });

  test('stays with the reason when the server refuses it', async () => {
    const app = await renderWithQueuedConfirmation();
    app.database.stations = [];

    await app.setOnline(true);

    expect(screen.getByText('Not accepted')).toBeVisible();
    expect(screen.getByText('This station is no longer listed.')).toBeVisible();
    expect(getButton('Remove')).toBeVisible();
  });

  test('is counted in Settings', async () => {
    const app = await renderWithQueuedConfirmation();
    await app.restart();

    await openTab('Settings');

    expect(getButton('My reports, 1 pending send')).toBeVisible();
  });
});
