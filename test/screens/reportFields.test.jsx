import { screen } from '@testing-library/react-native';

import { renderReportForm } from '../support/renderDetail';
import {
  fireAndSettle,
  getAnnouncements,
  getButton,
  press,
  queryButton,
  typeText,
} from '../support/userActions';

async function renderWithType(label = 'Other') {
  const app = await renderReportForm();
  await press(label, 'radio');
  return app;
}

test('the form offers seven types and requires one', async () => {
  const { database } = await renderReportForm();
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(7);

  await press('Send report');

  expect(screen.getByText('Choose what’s wrong.')).toBeVisible();
  expect(getAnnouncements().at(-1)).toBe('Choose what’s wrong.');
  expect(database.reports).toEqual([]);
});

describe('the note', () => {
  test('500 emoji count as 500 characters, and are sent', async () => {
    const { database } = await renderWithType();
    await typeText('Note', '🚐'.repeat(500));
    expect(screen.getByText('500 / 500')).toBeVisible();

    await press('Send report');

    expect(database.reports).toMatchObject([{ note: '🚐'.repeat(500) }]);
  });

  test('501 characters are refused', async () => {
    const { database } = await renderWithType();
    await typeText('Note', '🚐'.repeat(501));

    await press('Send report');

    expect(screen.getByText('Your note is 1 character too long.')).toBeVisible();
    expect(database.reports).toEqual([]);
  });
});

describe('the date', () => {
  async function sendWithDate(date) {
    await press('Seen on, Today');
    await fireAndSettle(screen.getByLabelText('Date picker'), 'select', date);
    await press('Send report');
  }

  test('in the evening, the picker stops at the local date and not the UTC one', async () => {
    jest.setSystemTime(Date.parse('2026-06-15T23:00:00-06:00'));
    await renderReportForm();

    await press('Seen on, Today');

    expect(screen.getByLabelText('Date picker')).toHaveProp('maximum', '2026-06-15');
  });

  test('an earlier date is sent', async () => {
    const { database } = await renderWithType();

    await sendWithDate('2026-06-10');

    expect(database.reports).toMatchObject([{ seenOn: '2026-06-10' }]);
  });

  test('a future date is refused', async () => {
    const { database } = await renderWithType();

    await sendWithDate('2026-06-16');

    expect(screen.getByText('The date can’t be in the future.')).toBeVisible();
    expect(database.reports).toEqual([]);
  });
});

describe('the pin', () => {
  const dragPin = (lat) =>
    fireAndSettle(getButton('Correct location'), 'dragEnd', { lat, lon: -103.23 });

  test('a pin 1,990 m away is sent', async () => {
    const { database } = await renderWithType('Location wrong');
    await dragPin(44.0979);

    await press('Send report');

    expect(database.reports).toMatchObject([{ proposedLat: 44.0979, proposedLon: -103.23 }]);
  });

  test('a pin 2,013 m away is refused', async () => {
    const { server } = await renderWithType('Location wrong');
    await dragPin(44.0981);

    await press('Send report');

    expect(screen.getByText(/^That’s more than 2 km from the station/)).toBeVisible();
    expect(server.getRequests('POST /reports')).toEqual([]);
  });

  test('a moved pin is dropped when the type changes', async () => {
    const { database } = await renderWithType('Location wrong');
    await dragPin(44.2);
    await press('Other', 'radio');

    await press('Send report');

    expect(database.reports).toMatchObject([{ type: 'other', proposedLat: null }]);
  });
});

describe('closing', () => {
  async function closeWithNote() {
    await renderReportForm();
    await typeText('Note', 'Gate locked');
    await press('Close');
  }

  test('a blank form closes without a question', async () => {
    await renderReportForm();

    await press('Close');

    expect(queryButton('Send report')).toBeNull();
    expect(queryButton('Discard')).toBeNull();
  });

  test('"Keep editing" keeps the note', async () => {
    await closeWithNote();

    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate locked');
  });

  test('"Discard" returns to the detail', async () => {
    await closeWithNote();

    await press('Discard');

    expect(screen.getByRole('heading', { name: 'Why this score' })).toBeVisible();
  });
});
