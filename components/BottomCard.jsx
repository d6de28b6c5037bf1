import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSelector } from 'react-redux';

import { selectIsMotionReduced } from '../store/selectors';
import { colors, floatingShadow, radii, spacing } from '../theme';

const SLIDE_DURATION_MS = 240;
// react-native-modal treats a duration of 0 as its default.
const INSTANT_MS = 1;

/** A card that slides up inside its parent. Android's back button calls `onDismiss`. */
export default function BottomCard({
  isVisible,
  hasBackdrop = false,
  bottomInset = 0,
  onDismiss,
  onLayout,
  children,
}) {
  const durationMs = useSelector(selectIsMotionReduced) ? INSTANT_MS : SLIDE_DURATION_MS;
  return (
    <Modal
      isVisible={isVisible}
      coverScreen={false}
      hasBackdrop={hasBackdrop}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      useNativeDriver
      useNativeDriverForBackdrop
      onBackButtonPress={onDismiss}
      onBackdropPress={onDismiss}
      style={[styles.modal, { marginBottom: bottomInset + spacing.md }]}
    >
      <View
        accessibilityViewIsModal={hasBackdrop}
        onAccessibilityEscape={onDismiss}
        style={styles.card}
        onLayout={onLayout}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', alignItems: 'center', margin: spacing.md },
  card: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '70%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  content: { gap: spacing.md, padding: spacing.lg },
});
