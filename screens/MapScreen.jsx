import { StyleSheet, useWindowDimensions, View } from 'react-native';

import StationList from '../components/list/StationList';
import StationMap from '../components/map/StationMap';
import Screen from '../components/Screen';
import { useIsTablet } from '../hooks/useIsTablet';
import { useMapSelection } from '../hooks/useMapSelection';
import { colors } from '../theme';

const LIST_PANE_WIDTH = 376;

export default function MapScreen() {
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const selection = useMapSelection();

  return (
    <View style={styles.panes}>
      {isTablet && (
        <View style={styles.listPane}>
          <Screen isInTab>
            <StationList
              selectedStationId={selection.selectedResult?.station.id}
              onStationPress={selection.selectStation}
            />
          </Screen>
        </View>
      )}
      <StationMap width={isTablet ? width - LIST_PANE_WIDTH : width} selection={selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.outline },
});
