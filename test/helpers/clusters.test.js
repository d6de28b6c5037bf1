import { groupMarkers } from '../../helpers/clusters';
import { createStation } from '../support/factories';

const createResult = (lat, level) => ({
  station: createStation({ lat }),
  reliability: { status: 'open', level },
});

const results = [
  createResult(44.08, 'low'),
  createResult(44.081, 'high'),
  createResult(44.5, 'low'),
];

test('overlapping pins form a cluster with the tone of its best station', () => {
  expect(groupMarkers(results, 9.5).clusters).toMatchObject([{ count: 2, tone: 'high' }]);
});

test('a cluster separates at its expansion zoom', () => {
  const [{ expansionZoom }] = groupMarkers(results, 9.5).clusters;
  expect(groupMarkers(results, expansionZoom).unclusteredResults).toHaveLength(3);
});
