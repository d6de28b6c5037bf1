import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocateMe } from '../../hooks/useLocateMe';
import { colors, floatingShadow, radii, spacing } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** "Locate me" and the data credit. They keep to the right, because Google's logo is on the left. */
export default function MapCorner({ bottom, hasLocateButton }) {
  const locateMe = useLocateMe();
  const isLocating = useSelector((state) => state.device.locationStatus === 'locating');
  return (
    <View style={[styles.corner, { bottom: bottom + spacing.sm }]}>
      {hasLocateButton && (
        <IconButton
          icon="locate-outline"
          label="Locate me"
          color={colors.accent}
          isLoading={isLocating}
          style={styles.button}
          onPress={locateMe}
        />
      )}
      <AppText
        variant="mapCredit"
        color={colors.secondaryText}

        style={styles.credit}
      >
        © OpenStreetMap contributors
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: spacing.lg,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  button: {
    width: 52,
    height: 52,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    ...floatingShadow,
  },
  credit: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field / 2,
    backgroundColor: colors.backdrop,
  },
});
