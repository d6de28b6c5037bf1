import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsMotionReduced } from '../store/selectors';
import { colors, radii, spacing } from '../theme';
import Card from './Card';

const PULSE_DURATION_MS = 700;

/** Pulsing placeholder rows, each with a circle and one bar per entry of `barWidths`. */
export default function Skeleton({ label, rowCount, circleSize, barWidths }) {
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.rows, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <View style={[styles.shape, { width: circleSize, height: circleSize }]} />
          <View style={styles.bars}>
            {barWidths.map((width) => (
              <View key={width} style={[styles.shape, styles.bar, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row' },
  bars: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
  shape: { borderRadius: radii.pill, backgroundColor: colors.outline },
  bar: { height: spacing.md },
});
