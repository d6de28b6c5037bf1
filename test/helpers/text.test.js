import { filterPlaces } from '../../helpers/places';
import { cleanText, countCharacters } from '../../helpers/text';

test('an emoji counts as one character', () => {
  expect(countCharacters('ok 🚐')).toBe(4);
});

test('cleanText removes NUL and unpaired surrogates, and keeps emoji', () => {
  expect(cleanText(' a\u0000b\ud83d 🚐 ')).toBe('ab 🚐');
});

test.each(['trois riv', ' TROIS-RIVIÈRES, qc', ''])(
  '"%s" matches a recent Trois-Rivières',
  (query) => {
    const places = [{ name: 'Trois-Rivières', region: 'QC' }];
    expect(filterPlaces(places, query)).toEqual(places);
  },
);
