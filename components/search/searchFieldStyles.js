import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';

export const searchFieldStyles = StyleSheet.create({
  field: {
    minHeight: 52,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
});
