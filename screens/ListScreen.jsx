import { useCallback } from 'react';

import StationList from '../components/list/StationList';
import Screen from '../components/Screen';

export default function ListScreen({ navigation }) {
  const openDetail = useCallback(
    (station) => navigation.navigate('StationDetail', { stationId: station.id }),
    [navigation],
  );
  return (
    <Screen isInTab>
      <StationList onStationPress={openDetail} />
    </Screen>
  );
}
