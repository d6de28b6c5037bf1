import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../helpers/dates';
import { renderDetail } from '../support/renderDetail';
import {
  doublePress,
  getAnnouncements,
  leaveAndReturn,
  press,
  queryButton,
  typeText,
} from '../support/userActions';
import { renderApp } from '../support/renderApp';

describe('"It worked"', () => {
  test('raises a stale station with a known fee from 35 to 80', async () => {
    await renderDetail({ checkDate: '2024-06-01', fee: 'no' });
    expect(screen.getByRole('img', { name: 'Score 35 out of 100' })).toBeVisible();

    await press('It worked');

    expect(screen.getByRole('img', { name: 'Score 80 out of 100' })).toBeVisible();
    expect(screen.getByText('Confirmed by 1 traveler in the last 90 days')).toBeVisible();
  });

  test('sends once on a double tap, and is then replaced by thanks', async () => {
    const { server } = await renderDetail();

    await doublePress('It worked');

    expect(server.getRequests('POST /confirmations')).toHaveLength(1);
    expect(getAnnouncements().at(-1)).toBe('Confirmed. Thanks for helping other travelers.');
    expect(queryButton('It worked')).toBeNull();
  });

  test.each([
    [[], 'No one has checked this station in over a year. Tell the next traveler what you found.'],
    [[{ type: 'fee_wrong' }], 'Tell the next traveler what you found.'],
  ])(
    'on a stale station with the reports %j, the prompt is "%s"',
    async (reports, expectedPrompt) => {
      const prepare = ({ server }) =>
        reports.forEach((report) => server.database.addReport(report));

      await renderDetail({ checkDate: '2024-06-01' }, { prepare });

      expect(screen.getByText(expectedPrompt)).toBeVisible();
    },
  );

  test('is queued offline', async () => {
    const app = await renderDetail();
    await app.setOnline(false);

    await press('It worked');

    expect(screen.getByText('Your confirmation is pending send')).toBeVisible();
  });
});

describe('the question after Directions', () => {
  const QUESTION = 'Did Elk Creek Campground work?';

  async function renderAfterDrive(driveMinutes = 30) {
    const app = await renderApp();
    await press('Elk Creek Campground, Medium confidence');
    await press('Directions');
    await leaveAndReturn(() => jest.setSystemTime(Date.now() + driveMinutes * MINUTE_MS));
    return app;
  }

  test('is announced on return', async () => {
    await renderAfterDrive();

    expect(getAnnouncements().at(-1)).toBe(QUESTION);
  });

  test('"It worked" the next morning confirms the day of the visit', async () => {
    const { database } = await renderAfterDrive(20 * 60);

    await press('It worked');

    expect(database.confirmations).toMatchObject([{ stationId: 'node/1', seenOn: '2026-06-15' }]);
  });

  test('"Report issue" opens the form for that station', async () => {
    await renderAfterDrive();

    await press('Report issue');

    expect(screen.getByRole('heading', { name: 'What’s wrong?' })).toBeVisible();
    expect(screen.getByText('Elk Creek Campground')).toBeVisible();
  });

  test('"Report issue" does not take over a form that is already open', async () => {
    await renderDetail();
    await press('Directions');
    await press('Report issue');
    await typeText('Note', 'An earlier draft');
    await leaveAndReturn(() => jest.setSystemTime(Date.now() + 30 * MINUTE_MS));

    await press('Report issue');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('"Didn’t go" closes it and sends nothing', async () => {
    const { database } = await renderAfterDrive();

    await press('Didn’t go');

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(database.confirmations).toEqual([]);
  });
});
