import { StyleSheet, View } from 'react-native';

import AppDialog from '../components/AppDialog';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors, getTint, radii, spacing, TOUCH_TARGET } from '../theme';

function Option({ label, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
      contentStyle={styles.optionContent}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? colors.accent : colors.secondaryText}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

export default function OptionPicker({ isVisible, title, options, value, onSelect, onDismiss }) {
  const actions = [{ label: 'Cancel', variant: 'text', onPress: onDismiss }];
  return (
    <AppDialog isVisible={isVisible} title={title} actions={actions} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Option
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: radii.field },
  selectedOption: { backgroundColor: getTint(colors.accent) },
  optionContent: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
