import { screen } from '@testing-library/react-native';

import { getPinImage } from '../../assets/markerImages';
import { advanceTime } from '../support/renderApp';
import { renderReportForm } from '../support/renderDetail';
import { doublePress, getAnnouncements, getButton, press, typeText } from '../support/userActions';

const SENT_TEXT = 'Report sent. Thanks for helping other travelers.';

async function renderWithType(options) {
  const app = await renderReportForm(options);
  await press('Closed', 'radio');
  return app;
}

test('the server gets the type, the trimmed note and today’s date', async () => {
  const { database } = await renderWithType();
  await typeText('Note', '  Gate locked \n');

  await press('Send report');

  expect(database.reports).toMatchObject([
    { stationId: 'node/1', type: 'closed', note: 'Gate locked', seenOn: '2026-06-15' },
  ]);
});

test('the detail returns with a toast and the lower score', async () => {
  await renderWithType();

  await press('Send report');

  expect(screen.getByText(SENT_TEXT)).toBeOnTheScreen();
  expect(getAnnouncements()).toContain(SENT_TEXT);
  expect(screen.getByRole('img', { name: 'Score 35 out of 100' })).toBeVisible();
});

test('a second closed report turns the pin grey at once', async () => {
  await renderWithType({ prepare: ({ server }) => server.database.addReport({ type: 'closed' }) });
  await press('Send report');

  await press('Back');

  const pin = getButton('Elk Creek Campground, Reported closed');
  expect(pin).toHaveProp('image', getPinImage('closed', true));
});

test('a double tap sends once', async () => {
  const { server } = await renderWithType();

  await doublePress('Send report');

  expect(server.getRequests('POST /reports')).toHaveLength(1);
  expect(getAnnouncements()).not.toContain('You already reported this today.');
});

test('the button is busy while it sends', async () => {
  const { server } = await renderWithType();
  server.delayReplies(3000);

  await press('Send report');

  expect(getButton('Sending…')).toBeBusy();
});

test('offline, the report is queued and the detail says so', async () => {
  const app = await renderWithType();
  await app.setOnline(false);

  await press('Send report');

  expect(
    screen.getByText('Report saved. It will send when you have a connection.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Your report is pending send')).toBeVisible();
});

test('offline, a duplicate shows its message and keeps the note', async () => {
  const app = await renderWithType();
  await press('Send report');
  await app.setOnline(false);
  await press('Report issue');
  await press('Closed', 'radio');
  await typeText('Note', 'Still locked');

  await press('Send report');

  expect(screen.getByText('You already reported this today.')).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Still locked');
});

test('a refusal that arrives after the form was closed is still shown', async () => {
  const { server, database } = await renderWithType();
  database.stations = [];
  server.delayReplies(3000, { count: 1 });
  await press('Send report');
  await press('Close');

  await advanceTime(3000);

  expect(getAnnouncements().at(-1)).toBe('This station is no longer listed.');
});
