import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../helpers/submissions';
import { countCharacters } from '../../helpers/text';
import { colors, radii, spacing, typography } from '../../theme';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import FieldError from './FieldError';

function getCounterColor(characterCount) {
  if (characterCount > MAX_NOTE_LENGTH) return colors.destructive;
  return characterCount === MAX_NOTE_LENGTH ? colors.accent : colors.secondaryText;
}

/** Has no `maxLength`, which would count an emoji twice and silently truncate pasted text. */
export default function NoteField({ value, onChange, error, onFocus, onBlur }) {
  const characterCount = countCharacters(value);
  return (
    <>
      <AppText variant="secondary" color={colors.secondaryText} style={styles.label}>
        Note (only moderators read it)
      </AppText>
      <View style={[styles.field, error && styles.invalidField]}>
        <AppTextInput
          aria-label="Note"
          placeholder="Add a note (optional)"
          multiline
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          onBlur={onBlur}
          style={styles.input}
        />
        <AppText variant="caption" color={getCounterColor(characterCount)} style={styles.counter}>
          {characterCount} / {MAX_NOTE_LENGTH}
        </AppText>
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
  field: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.destructive },
  // The height is fixed so that the whole field fits above the keyboard on a small phone.
  input: {
    ...typography.body,
    height: 88,
    textAlignVertical: 'top',
  },
  counter: { textAlign: 'right' },
});
