import { getDirectionsUrl, getWebsiteUrl } from '../../helpers/links';

test('a geo label holds no parentheses of its own', () => {
  const station = { lat: 44.1, lon: -103.2, title: 'Rest Area (I-90)' };
  expect(getDirectionsUrl(station, 'android')).toBe(
    'geo:44.1,-103.2?q=44.1,-103.2(Rest%20Area%20I-90)',
  );
});

test.each([
  ['https://camp.example/Dump', 'https://camp.example/Dump'],
  ['HTTP://camp.example/Dump', 'http://camp.example/Dump'],
  ['javascript:alert(1)', null],
  ['tel:+16055550142', null],
  ['https://', null],
  [null, null],
])('website %j opens %j', (website, expected) => {
  expect(getWebsiteUrl({ website })).toBe(expected);
});
