import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderDetail } from '../support/renderDetail';
import { getAnnouncements, press, queryButton } from '../support/userActions';

const STATION = {
  title: 'Café & Dump #2 (Rivière)',
  lat: 44.081234,
  lon: -103.231234,
  phone: '(605) 394 4175',
  website: 'HTTPS://example.org/dump?a=1&b=2#fees',
};

test('Directions opens this platform’s maps app at the exact coordinates', async () => {
  const { phone } = await renderDetail(STATION);

  await press('Directions');

  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=44.081234,-103.231234&dirflg=d',
    android:
      'geo:44.081234,-103.231234?q=44.081234,-103.231234(Caf%C3%A9%20%26%20Dump%20%232%20Rivi%C3%A8re)',
  });
  expect(phone.linking.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test.each([
  ['Call', 'tel:+16053944175'],
  ['Website', 'https://example.org/dump?a=1&b=2#fees'],
])('%s opens %s', async (label, expectedUrl) => {
  const { phone } = await renderDetail(STATION);

  await press(label);

  expect(phone.linking.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test('Share sends the name, the coordinates and a map link', async () => {
  const { phone } = await renderDetail(STATION);

  await press('Share');

  expect(phone.linking.share).toHaveBeenCalledWith({
    title: 'Café & Dump #2 (Rivière)',
    message: [
      'Café & Dump #2 (Rivière)',
      '44.08123, -103.23123',
      'https://www.google.com/maps/search/?api=1&query=44.081234%2C-103.231234',
    ].join('\n'),
  });
});

test.each([
  ['Directions', 'Couldn’t open a maps app on this phone.'],
  ['Call', 'Couldn’t start a call. Dial (605) 394-4175.'],
  ['Website', 'Couldn’t open the website.'],
  ['Share', 'Couldn’t share this station.'],
])('%s says so when it fails', async (label, expectedMessage) => {
  const { phone } = await renderDetail(STATION);
  phone.linking.openUrl.mockRejectedValue(new Error('No handler'));
  phone.linking.share.mockRejectedValue(new Error('No handler'));

  await press(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a repeated failure is announced again', async () => {
  const { phone } = await renderDetail(STATION);
  phone.linking.openUrl.mockRejectedValue(new Error('No handler'));

  await press('Website');
  await press('Website');

  const message = 'Couldn’t open the website.';
  expect(getAnnouncements().slice(-2)).toEqual([message, message]);
});

test.each([
  ['absent', { phone: null, website: null }],
  ['invalid', { phone: '555-12', website: 'javascript:alert(1)' }],
])('Call and Website are hidden when their values are %s', async (description, fields) => {
  await renderDetail(fields);

  expect(queryButton('Directions')).toBeVisible();
  expect(queryButton(/^(Call|Website)$/)).toBeNull();
});
