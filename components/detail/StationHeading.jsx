import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatDistance } from '../../helpers/distance';
import { formatAccess, formatTown } from '../../helpers/station';
import { joinPhrases } from '../../helpers/text';
import { selectUnits } from '../../store/selectors';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';

export default function StationHeading({ result: { station, distanceMiles } }) {
  const units = useSelector(selectUnits);
  const distance = distanceMiles !== null && formatDistance(distanceMiles, units);
  return (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading">
        {station.title}
      </AppText>
      <View style={styles.subtitleRow}>
        <AppText variant="secondary" color={colors.secondaryText} style={styles.subtitle}>
          {joinPhrases([formatTown(station), distance])}
        </AppText>
        {station.access === 'customers' && (
          <Badge label={formatAccess(station)} color={colors.accent} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  subtitleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  subtitle: { flexShrink: 1 },
});
