import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getTone } from '../../helpers/reliability';
import { colors } from '../../theme';
import AppText from '../AppText';

/** Shows the score in a ring filled to `fillPercent`. Its parent supplies the spoken label. */
export default function ScoreRing({ reliability, size = 52, fillPercent = reliability.score }) {
  const strokeWidth = size / 10;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.outline} />
        {fillPercent > 0 && (
          <Circle
            {...circle}
            stroke={colors[getTone(reliability)]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * fillPercent) / 100, circumference]}
          />
        )}
      </Svg>
      <AppText variant={size > 60 ? 'largeScore' : 'score'}>{reliability.score}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
