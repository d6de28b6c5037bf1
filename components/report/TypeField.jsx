import { StyleSheet, View } from 'react-native';

import { REPORT_TYPES } from '../../helpers/submissions';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { colors, getTint, radii, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldError from './FieldError';

export default function TypeField({ value, onChange, error }) {
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();

  function selectType(type) {
    haptics.playSelection();
    onChange(type);
  }

  return (
    <>
      <FieldError message={error} />
      <View role="radiogroup" aria-label="Issue type" style={styles.grid}>
        {Object.entries(REPORT_TYPES).map(([type, { label, icon }]) => (
          <Touchable
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={type === value}
            style={[
              styles.tile,
              isLargeText && styles.wideTile,
              type === value && styles.selectedTile,
            ]}
            contentStyle={styles.content}
            onPress={() => selectType(type)}
          >
            <Icon
              name={type === value ? 'checkmark-circle' : icon}
              color={type === value ? colors.accent : colors.secondaryText}
            />
            <AppText variant="secondaryStrong" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '100%' },
  selectedTile: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
