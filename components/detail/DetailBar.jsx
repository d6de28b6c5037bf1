import { useNavigation } from '@react-navigation/native';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

// Scroll offsets: the bar turns solid as the map leaves, and takes the title as the heading leaves.
const BACKGROUND_FADE_RANGE = [40, 92];
const TITLE_FADE_RANGE = [116, 140];

const interpolateOpacity = (scrollY, inputRange) =>
  scrollY.interpolate({ inputRange, outputRange: [0, 1], extrapolate: 'clamp' });

/** The back button over the map, which becomes a title bar as the page scrolls. */
export default function DetailBar({ title, scrollY }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View
        style={[styles.background, { opacity: interpolateOpacity(scrollY, BACKGROUND_FADE_RANGE) }]}
      />
      <IconButton
        icon="chevron-back"
        label="Back"
        style={styles.backButton}
        onPress={() => navigation.goBack()}
      />
      <Animated.View
        aria-hidden
        style={[styles.title, { opacity: interpolateOpacity(scrollY, TITLE_FADE_RANGE) }]}
      >
        <AppText variant="subheading" numberOfLines={1}>
          {title}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  backButton: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.background },
  title: { flex: 1, pointerEvents: 'none' },
});
