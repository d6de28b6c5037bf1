import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors, sceneColors } from '../../theme';

const SKY_STOPS = [0, 0.45, 0.66, 0.82];
const STARS = [
  { left: '9%', top: '22%', opacity: 0.8 },
  { left: '24%', top: '38%', opacity: 0.4 },
  { left: '37%', top: '16%', opacity: 0.6 },
  { left: '56%', top: '30%', opacity: 0.9 },
  { left: '72%', top: '19%', opacity: 0.5 },
  { left: '88%', top: '33%', opacity: 0.7 },
];
const PINES = [
  { x: 14, y: 150, scale: 1.1 },
  { x: 40, y: 150, scale: 0.75 },
  { x: 350, y: 148, scale: 0.7 },
  { x: 374, y: 150, scale: 1.05 },
];

function Motorhome() {
  return (
    <G transform="translate(62 92)">
      <Ellipse cx={104} cy={103} rx={108} ry={6} fill={sceneColors.tire} opacity={0.45} />
      <Rect x={44} y={-7} width={38} height={10} rx={4} fill={sceneColors.trim} />
      <Path
        d="M12 0h146c16 0 26 8 26 19 0 5-3 7-8 7h-10l17 27 17 5c4 1 6 4 6 8v16c0 4-2 6-6 6H6c-4 0-6-2-6-6V12C0 4 4 0 12 0z"
        fill={sceneColors.body}
      />
      <Rect y={59} width={203} height={7} fill={colors.accent} />
      <Rect x={14} y={18} width={52} height={26} rx={6} fill={sceneColors.sun} />
      <Rect x={39} y={18} width={2} height={26} fill={sceneColors.body} />
      <Rect x={82} y={16} width={30} height={66} rx={6} fill={sceneColors.trim} />
      <Rect x={88} y={23} width={18} height={18} rx={4} fill={sceneColors.sun} />
      <Path d="M138 32h23l13 21h-36c-2 0-4-2-4-4V36c0-2 2-4 4-4z" fill={sceneColors.glass} />
      <Rect x={199} y={68} width={7} height={7} rx={2} fill={sceneColors.sun} />
      {[46, 166].map((wheelX) => (
        <G key={wheelX}>
          <Circle cx={wheelX} cy={88} r={15} fill={sceneColors.tire} />
          <Circle cx={wheelX} cy={88} r={6} fill={colors.closed} />
        </G>
      ))}
    </G>
  );
}

function CheckedPin() {
  return (
    <G transform="translate(314 190)">
      <Ellipse rx={14} ry={4} fill={sceneColors.tire} opacity={0.45} />
      <Path
        d="M0 0C-8-11-21-22-21-36a21 21 0 0 1 42 0C21-22 8-11 0 0z"
        fill={colors.high}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path
        d="M-9-36l6 6 12-13"
        fill="none"
        stroke={colors.background}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** A motorhome at dusk, fading into the page. The ridges run past the view box for wide screens. */
export default function DuskScene() {
  return (
    <View aria-hidden style={styles.scene}>
      <LinearGradient
        colors={sceneColors.sky}
        locations={SKY_STOPS}
        style={StyleSheet.absoluteFill}
      />
      {STARS.map((star) => (
        <View key={star.left} style={[styles.star, star]} />
      ))}
      <Svg viewBox="0 0 390 230" preserveAspectRatio="xMidYMax meet" style={styles.landscape}>
        <Circle cx={300} cy={78} r={44} fill={sceneColors.sun} opacity={0.2} />
        <Circle cx={300} cy={78} r={27} fill={sceneColors.sun} />
        <Path
          d="M-700 230V90l120-40 110 50 130-60 140 66 110-50 90 36 58-44 52 36 74-62 66 58 44 20 56-34 40 22 110-46 120 56 140-60 130 62 200-30v160z"
          fill={sceneColors.farRidge}
        />
        <Path
          d="M-700 230V120l180-24 160 32 190-38 170 36 84-46 70 38 76-32 84 44 76-26 170 28 190-40 180 38 160-20v120z"
          fill={sceneColors.nearRidge}
        />
        {PINES.map(({ x, y, scale }) => (
          <Path
            key={x}
            transform={`translate(${x} ${y}) scale(${scale})`}
            d="M0-56l10 20H5l10 18H8l11 24h-38l11-24h-7l10-18h-5z"
            fill={sceneColors.pine}
          />
        ))}
        <Path
          d="M-700 231V160q350-20 700-6 195-16 390-2 350-14 700 8v71z"
          fill={sceneColors.ground}
        />
        <Motorhome />
        <CheckedPin />
      </Svg>
      <LinearGradient colors={[sceneColors.ground, colors.background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, minHeight: 170, justifyContent: 'flex-end', overflow: 'hidden' },
  star: {
    position: 'absolute',
    width: 3,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  landscape: { position: 'absolute', bottom: 0, width: '100%', height: '62%', minHeight: 150 },
  fade: { height: '7%' },
});
