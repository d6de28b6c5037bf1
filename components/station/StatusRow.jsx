import { StyleSheet, View } from 'react-native';

import { formatStatus, getDisplayedStatus } from '../../helpers/labels';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';

const STATUS_COLORS = { open: colors.high, seasonal: colors.seasonal, after_hours: colors.accent };

/** The status badge, followed by `caption`, which wraps below it when the row is too narrow. */
export default function StatusRow({ reliability, openNow, caption, captionColor, style }) {
  const status = getDisplayedStatus(reliability, openNow);
  return (
    <View style={[styles.row, style]}>
      <Badge label={formatStatus(status)} color={STATUS_COLORS[status] ?? colors.secondaryText} />
      <AppText variant="caption" color={captionColor} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  caption: { flexShrink: 1 },
});
