import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatLevel } from '../../helpers/labels';
import { formatFreshness, isClosedStatus } from '../../helpers/reliability';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenNow } from '../../hooks/useOpenNow';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import SectionLabel from '../SectionLabel';
import OpenNowText from '../station/OpenNowText';
import ScoreRing from '../station/ScoreRing';
import StatusRow from '../station/StatusRow';

function FillingRing({ reliability }) {
  const fillPercent = useAnimatedNumber(reliability.score);
  return (
    <View accessible role="img" aria-label={`Score ${reliability.score} out of 100`}>
      <ScoreRing reliability={reliability} size={72} fillPercent={fillPercent} />
    </View>
  );
}

function formatPoints(points, isBase) {
  if (isBase || points === 0) return { text: String(points), color: colors.text };
  return points > 0
    ? { text: `+${points}`, color: colors.high }
    : { text: `−${-points}`, color: colors.low };
}

function FactorRow({ label, points, isBase }) {
  const { text, color } = formatPoints(points, isBase);
  return (
    <View accessible style={styles.factor}>
      <AppText variant="secondary" style={styles.flexible}>
        {label}
      </AppText>
      <AppText variant="secondaryStrong" color={color}>
        {text}
      </AppText>
    </View>
  );
}

export default function ScoreCard({ result }) {
  const { reliability } = result;
  const openNow = useOpenNow(result);
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <FillingRing reliability={reliability} />
        <View style={[styles.summary, !isLargeText && styles.flexible]}>
          <AppText variant="subheading">{formatLevel(reliability)}</AppText>
          <StatusRow
            reliability={reliability}
            openNow={openNow}
            caption={formatFreshness(reliability)}
            captionColor={colors.secondaryText}
          />
          <OpenNowText openNow={openNow} variant="secondaryStrong" />
        </View>
      </View>
      <Divider bold />
      <View style={styles.factors}>
        <SectionLabel>Why this score</SectionLabel>
        {reliability.factors.map((factor, index) => (
          <FactorRow key={factor.label} {...factor} isBase={index === 0} />
        ))}
        {isClosedStatus(reliability.status) && (
          <AppText variant="caption" color={colors.secondaryText}>
            A closed station rates low whatever its score.
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedHeader: { gap: spacing.sm },
  flexible: { flex: 1 },
  summary: { gap: spacing.xs },
  factors: { gap: spacing.sm },
  factor: { flexDirection: 'row', gap: spacing.md },
});
