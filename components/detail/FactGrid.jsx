import { StyleSheet, View } from 'react-native';

import { formatFee, formatPotableWater } from '../../helpers/station';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

// Longer values take a whole row. Hours have a lower limit, because a time should not wrap.
const MAX_TEXT_LENGTH = 24;
const MAX_HOURS_LENGTH = 16;

function FactTile({ icon, label, value, maxLength = MAX_TEXT_LENGTH }) {
  const isWide = useIsLargeText() || value?.length > maxLength;
  return (
    <Card accessible style={[styles.tile, isWide && styles.wideTile]}>
      <View style={styles.labelRow}>
        <Icon name={icon} size={16} color={colors.accent} />
        <AppText variant="caption" color={colors.secondaryText} style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? colors.text : colors.secondaryText}
      >
        {value ?? 'Not listed'}
      </AppText>
    </Card>
  );
}

export default function FactGrid({ station, reliability }) {
  const hoursLabel = station.isFacilityHours ? 'Campground hours' : 'Hours';
  const reportCount = reliability.openReports.length;
  return (
    <View style={styles.grid}>
      <FactTile icon="cash-outline" label="Fee" value={formatFee(station)} />
      <FactTile icon="water-outline" label="Potable water" value={formatPotableWater(station)} />
      <FactTile
        icon="time-outline"
        label={hoursLabel}
        value={station.hoursText}
        maxLength={MAX_HOURS_LENGTH}
      />
      <FactTile
        icon="flag-outline"
        label="Open reports"
        value={reportCount > 0 ? String(reportCount) : 'None'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '45%', gap: spacing.xs },
  wideTile: { flexBasis: '100%' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
