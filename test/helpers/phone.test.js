import * as fc from 'fast-check';

import { getDialablePhone } from '../../helpers/phone';

const getUrl = (phone, countryCode = 'US') => getDialablePhone({ phone, countryCode })?.url ?? null;

test.each([
  '+1-605-555-0142',
  '(605) 555 0142',
  '605.555.0142',
  ' 1 605 555 0142 ',
  '605-555-0142 ext. 3',
  '555-01; 605-555-0142',
  '605-555-0142, 605-555-0199',
])('"%s" dials +16055550142', (phone) => {
  expect(getUrl(phone)).toBe('tel:+16055550142');
});

test('a Canadian national number gains its country code', () => {
  expect(getUrl('403-555-0142', 'CA')).toBe('tel:+14035550142');
});

test.each([null, '', '555-0142', 'ask at the office', '000-000-0000'])(
  '%j is not dialable',
  (phone) => {
    expect(getUrl(phone)).toBeNull();
  },
);

test('any text gives null or a tel URL of digits', () => {
  const anyPhone = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9 ()+;,#*-]{0,24}$/),
  );
  const property = fc.property(anyPhone, (phone) => {
    expect(getUrl(phone) ?? 'tel:+1').toMatch(/^tel:\+\d+$/);
  });
  fc.assert(property, { seed: 20270110 });
});
