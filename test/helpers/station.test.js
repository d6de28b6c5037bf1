import { formatFacility, formatPotableWater, formatSummaryLine } from '../../helpers/station';
import { createStation } from '../support/factories';

test.each([
  [{}, 'Near Rapid City, SD'],
  [{ fee: 'no' }, 'Near Rapid City, SD · Free'],
  [
    { fee: 'yes', feeAmount: '$10', access: 'customers' },
    'Near Rapid City, SD · $10 · Guests only',
  ],
  [{ fee: 'yes' }, 'Near Rapid City, SD · Fee charged'],
  [{ fee: 'yes', feeAmount: '$8 daily, $36 annual' }, 'Near Rapid City, SD · Fee charged'],
  [{ title: 'Station near Rapid City' }, 'Rapid City, SD'],
])('%j is summarized as "%s"', (fields, expected) => {
  expect(formatSummaryLine(createStation(fields))).toBe(expected);
});

test.each([
  [true, null, 'Yes'],
  [true, { type: 'camp_site', proximity: 'same' }, 'At the campground'],
  [false, { type: 'camp_site', proximity: 'same' }, 'No'],
  [null, null, null],
])('potableWater=%s with facility %j reads %j', (potableWater, facility, expected) => {
  expect(formatPotableWater({ potableWater, facility })).toBe(expected);
});

test.each([
  ['Blue Dump', 'At Pine Park'],
  ['Pine Park', null],
])('beside the title "%s", the facility reads %j', (title, expected) => {
  expect(formatFacility({ title, facility: { name: 'Pine Park', proximity: 'at' } })).toBe(
    expected,
  );
});
