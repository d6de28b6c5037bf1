import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatDistance } from '../../helpers/distance';
import { describeResult, formatLevel } from '../../helpers/labels';
import { formatFreshness, getTone } from '../../helpers/reliability';
import { formatSummaryLine } from '../../helpers/station';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenNow } from '../../hooks/useOpenNow';
import { selectUnits } from '../../store/selectors';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import OpenNowText from './OpenNowText';
import ScoreRing from './ScoreRing';
import StatusRow from './StatusRow';

/** A station at a glance, as one button: a list row, the map's card and an alternative. */
export default function StationSummary({ result, style, onPress }) {
  const { station, reliability, distanceMiles } = result;
  const units = useSelector(selectUnits);
  const openNow = useOpenNow(result);
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={describeResult(result, openNow, units)}
      style={style}
      contentStyle={[styles.summary, isLargeText && styles.stackedSummary]}
      onPress={onPress}
    >
      <ScoreRing reliability={reliability} />
      <View style={[styles.texts, !isLargeText && styles.textsBesideRing]}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {station.title}
          </AppText>
          <AppText variant="bodyStrong" color={colors.accent}>
            {formatDistance(distanceMiles, units)}
          </AppText>
        </View>
        <AppText variant="secondary" color={colors.secondaryText}>
          {formatSummaryLine(station)}
        </AppText>
        <StatusRow
          reliability={reliability}
          openNow={openNow}
          caption={formatLevel(reliability)}
          captionColor={colors[getTone(reliability)]}
          style={styles.statusRow}
        />
        <OpenNowText openNow={openNow} />
        <AppText variant="caption" color={colors.secondaryText}>
          {formatFreshness(reliability)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  stackedSummary: { flexDirection: 'column' },
  texts: { gap: 2 },
  textsBesideRing: { flex: 1 },
  // At large text sizes, the distance wraps below the title instead of squeezing it.
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '62%' },
  statusRow: { marginVertical: spacing.xs },
});
