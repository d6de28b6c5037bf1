import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { colors, radii, spacing } from '../theme';
import AppButton from './AppButton';
import AppText from './AppText';

export default function AppDialog({ isVisible, title, message, children, actions, onDismiss }) {
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={styles.dialog}>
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
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    marginHorizontal: 0,
    alignSelf: 'center',
    borderRadius: radii.card,
  },
  // Paper gives the first child of a Dialog a top margin.
  scroll: { marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
