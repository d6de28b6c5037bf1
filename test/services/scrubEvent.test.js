import fc from 'fast-check';

import { scrubEvent } from '../../services/crashReports/scrubEvent';

function scrubMessage(value) {
  return scrubEvent({ exception: { values: [{ type: 'Error', value }] } }).exception.values[0]
    .value;
}

test.each([
  ['GET https://api.test/stations?lat=44.081&lon=-103.231 failed', 'GET [url] failed'],
  ['Could not open geo:44,-103?q=Elk%20Creek', 'Could not open [url]'],
  ['Could not open tel:+16055550100', 'Could not open [url]'],
  ['Invalid coordinate (44.0805, -103.231)', 'Invalid coordinate ([number], [number])'],
  ['No station node/123 or way%2F45', 'No station [id] or [id]'],
  ['Invalid body {"note":"The \\"gate\\" was locked"}', 'Invalid body {[text]:[text]}'],
  ['Invalid body {"note":"The gate was lo', 'Invalid body {[text]:[text]'],
])('redacts %s', (message, expectedMessage) => {
  expect(scrubMessage(message)).toBe(expectedMessage);
});

test('keeps the identifiers that explain an error', () => {
  const message = "Property 'selectVisibleStationResults' doesn't exist";

  expect(scrubMessage(message)).toBe(message);
});

test('redacts any device id', () => {
  const property = fc.property(fc.uuid({ version: 4 }), (deviceId) => {
    expect(scrubMessage(`DELETE /devices/${deviceId} failed`)).toBe('DELETE /devices/[id] failed');
  });

  fc.assert(property, { seed: 1 });
});

test('redacts any note in a JSON body', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (note) => {
    expect(scrubMessage(JSON.stringify({ note }))).toBe('{[text]:[text]}');
  });

  fc.assert(property, { seed: 1 });
});

test('drops an event that is not an error', () => {
  expect(scrubEvent({ message: 'Searched Rapid City' })).toBeNull();
});
