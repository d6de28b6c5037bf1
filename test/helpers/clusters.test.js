import { createClusterIndex, getMarkers } from '../../helpers/clusters';
import { createStation } from '../support/factories';

const createResult = (lat, level) => ({
  station: createStation({ lat }),
  reliability: { status: 'open', level },
});

const clusterIndex = createClusterIndex([
  createResult(44.08, 'low'),
  createResult(44.081, 'high'),
  createResult(44.5, 'low'),
]);

test('overlapping pins form a cluster with the tone of its best station', () => {
  expect(getMarkers(clusterIndex, 9).clusters).toMatchObject([{ count: 2, tone: 'high' }]);
});

test('a cluster separates at its expansion zoom', () => {
  const [{ expansionZoom }] = getMarkers(clusterIndex, 9).clusters;
  expect(getMarkers(clusterIndex, expansionZoom).loneResults).toHaveLength(3);
});
