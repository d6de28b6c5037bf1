import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRegionAround } from '../../helpers/area';
import { useServices } from '../../hooks/useServices';
import StationPin from '../map/StationPin';

const MAP_HEIGHT = 156;
const MAP_RADIUS_MILES = 0.6;
// Leaves room above the station for its pin.
const PIN_CLEARANCE = 40;

export default function DetailMap({ station, reliability }) {
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: insets.top + MAP_HEIGHT }}>
      <MapView
        isInteractive={false}
        style={StyleSheet.absoluteFill}
        initialRegion={getRegionAround(station, MAP_RADIUS_MILES)}
        padding={{ top: insets.top + PIN_CLEARANCE, bottom: 0 }}
      >
        <StationPin station={station} reliability={reliability} isSelected />
      </MapView>
    </View>
  );
}
