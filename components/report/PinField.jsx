import { StyleSheet, View } from 'react-native';

import { getPinImage } from '../../assets/markerImages';
import { getRegionAround } from '../../helpers/area';
import { MAX_PIN_DISTANCE_METERS } from '../../helpers/submissions';
import { useServices } from '../../hooks/useServices';
import { colors, radii, spacing } from '../../theme';
import AppText from '../AppText';
import FieldError from './FieldError';

// A little more than the limit circle.
const MAP_RADIUS_MILES = 1.45;

export default function PinField({ station, value, onChange, error, onLayout }) {
  const { MapView, MapMarker } = useServices();
  const { lat, lon } = station;
  const pinPosition = value ?? station;

  return (
    <View style={styles.field} onLayout={onLayout}>
      <AppText variant="secondary" color={colors.secondaryText}>
        Tap the right spot, or hold the pin and drag it. The circle shows the 2 km (1.2 mi) limit.
      </AppText>
      <View style={[styles.frame, error && styles.invalidFrame]}>
        <MapView
          accessibilityLabel="Map for the correct location"
          style={StyleSheet.absoluteFill}
          initialRegion={getRegionAround(station, MAP_RADIUS_MILES)}
          circle={{ lat, lon, radiusMeters: MAX_PIN_DISTANCE_METERS }}
          onPress={onChange}
        >
          <MapMarker
            lat={pinPosition.lat}
            lon={pinPosition.lon}
            image={getPinImage('accent', true)}
            label="Correct location"
            onDragEnd={onChange}
          />
        </MapView>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalidFrame: { borderColor: colors.destructive },
});
