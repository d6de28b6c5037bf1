import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, getTint, radii, spacing } from '../theme';
import AppButton from './AppButton';
import AppText from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon, message, detail, actions = [], isSilent }) {
  useAnnouncement(isSilent ? null : message);
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} size={34} color={colors.accent} />
      </View>
      <AppText variant="subheading" style={styles.text}>
        {message}
      </AppText>
      {detail && (
        <AppText color={colors.secondaryText} style={styles.text}>
          {detail}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <AppButton
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconBackground: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.accent),
  },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
