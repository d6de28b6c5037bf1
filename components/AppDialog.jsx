import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import AppButton from './AppButton';
import AppText from './AppText';

const MAX_WIDTH = 400;

export default function AppDialog({ isVisible, title, message, children, actions, onDismiss }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Numbers, because on iOS Paper splits these styles over two views, where percentages compound.
  const size = {
    width: Math.min(width - 2 * spacing.lg, MAX_WIDTH),
    maxHeight: height - insets.top - insets.bottom - 2 * spacing.lg,
  };

  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={[styles.dialog, size]}>
        <ScrollView role="dialog" style={styles.scroll} contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message && <AppText color={colors.secondaryText}>{message}</AppText>}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <AppButton key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginVertical: 0,

    marginHorizontal: 0,
    alignSelf: 'center',
    borderRadius: radii.card,
  },
  // Paper gives the first child of a Dialog a top margin.
  scroll: { marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
