import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import StationSummary from '../station/StationSummary';

/** Takes a result's fields one by one: they keep their identity when the result list is rebuilt. */
function StationRow({ station, reliability, distanceMiles, isSelected, onPress }) {
  return (
    <StationSummary
      result={{ station, reliability, distanceMiles }}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={() => onPress(station)}
    />
  );
}

export default memo(StationRow);

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.accent },
});
