import { screen } from '@testing-library/react-native';

import { createStation } from '../support/factories';
import { renderDetail } from '../support/renderDetail';
import { press, pullToRefresh, queryButton } from '../support/userActions';

const STALE = { checkDate: '2024-06-01' };

const getScore = (score) => screen.getByRole('img', { name: `Score ${score} out of 100` });

function expectTexts(texts) {
  expect(texts.filter((text) => !screen.queryByText(text))).toEqual([]);
}

function addTwoReports(fields) {
  return ({ server }) => {
    server.database.addReport(fields);
    server.database.addReport(fields);
  };
}

describe('the score', () => {
  test('Acceptance check 3: freshness and score', async () => {
    await renderDetail({ checkDate: '2026-05-16', openingHours: '24/7', fee: 'no' });

    expect(getScore(90)).toBeVisible();
    expectTexts(['High confidence', 'Checked 1 month ago', 'Checked in the last 90 days']);
  });

  test('Acceptance check 4: stale station with reports', async () => {
    await renderDetail(STALE, { prepare: addTwoReports({ type: 'fee_wrong' }) });

    expect(getScore(0)).toBeVisible();
    expectTexts(['Low confidence', 'Checked over a year ago', '2 open reports']);
  });

  test('"Why this score" lists points that add up', async () => {
    await renderDetail({ ...STALE, openingHours: '24/7', fee: 'no' });

    expect(getScore(45)).toBeVisible();
    expectTexts(['50', '−20', '+10', '+5']);
  });
});

describe('facts', () => {
  test('a station with every fact shows each in plain words', async () => {
    await renderDetail({
      operator: 'City of Rapid City',
      address: '1 Main St',
      phone: '605-394-4175',
      description: 'Behind the office',
      fee: 'yes',
      feeAmount: '$10',
      potableWater: true,
      access: 'public',
      openingHours: 'Mo-Fr 08:00-16:00',
      hoursText: 'Mon–Fri, 8 AM–4 PM',
    });

    expectTexts(['City of Rapid City', '1 Main St', '(605) 394-4175', 'Behind the office', '$10']);
    expectTexts(['Yes', 'Open to the public', 'Mon–Fri, 8 AM–4 PM', '44.08000, -103.23000']);
    expect(screen.queryByText(/Mo-Fr|Not listed/)).toBeNull();
  });

  test('a station with no facts says "Not listed" for fee, water, hours and access', async () => {
    await renderDetail();

    expect(screen.getAllByText('Not listed')).toHaveLength(4);
  });

  test('a guests-only station says so under its title and among its facts', async () => {
    await renderDetail({ access: 'customers' });

    expect(screen.getAllByText('Guests only')).toHaveLength(2);
  });

  test('a campground out of season says when it opens', async () => {
    const periods = [
      { startsAt: '2026-06-01T00:00:00-06:00', state: 'closed_for_season' },
      { startsAt: '2026-07-01T00:00:00-06:00', state: 'unknown' },
    ];
    const schedule = { validUntil: '2026-06-23T00:00:00-06:00', periods };

    await renderDetail({ isSeasonal: true, isFacilityHours: true, schedule });

    expectTexts(['Seasonal', 'Closed for the season · opens Jul 1', 'Campground hours']);
  });
});

describe('notices', () => {
  test('two closed reports mark the station', async () => {
    await renderDetail({}, { prepare: addTwoReports({ type: 'closed' }) });

    expectTexts([
      'Reported closed',
      'Travelers found this station closed',
      '2 reports · last seen yesterday',
    ]);
  });

  test('a pull fetches a moderator’s override and note', async () => {
    const { database } = await renderDetail();
    database.addOverride({ status: 'closed', note: 'Drain is broken' });

    await pullToRefresh();

    expectTexts(['A moderator marked this closed yesterday', 'Drain is broken']);
  });

  test('a failed refresh keeps the saved details', async () => {
    const prepare = ({ server }) => server.injectFault('unavailable', { route: 'GET /overrides' });

    await renderDetail({}, { prepare });

    expect(getScore(50)).toBeVisible();
    expectTexts(['Station data is busy, try again shortly']);
  });

  test('a station that the server drops while it is open says so', async () => {
    const app = await renderDetail();
    await app.setOnline(false);
    expectTexts(['Offline: showing saved details']);
    app.database.stations = [];

    await app.setOnline(true);

    expectTexts(['This station is no longer listed']);
  });
});

describe('the alternative', () => {
  const otherStations = [
    createStation({ id: 'node/2', title: 'Guests', lat: 44.18, access: 'customers' }),
    createStation({ id: 'node/3', title: 'Box Elder', lat: 44.28 }),
  ];

  test('offline, a low-confidence station leads to the nearest usable one', async () => {
    const app = await renderDetail(STALE, { otherStations });
    await app.setOnline(false);
    expectTexts(['A better bet, 14 mi from this station']);

    await press(/^Box Elder, 14 mi/);

    expect(screen.getByRole('heading', { name: 'Box Elder' })).toBeVisible();
  });

  test('a medium-confidence station offers none', async () => {
    const better = createStation({ id: 'node/2', title: 'Box Elder', lat: 44.28, fee: 'no' });

    await renderDetail({}, { otherStations: [better] });

    expect(queryButton(/^Box Elder/)).toBeNull();
  });
});
