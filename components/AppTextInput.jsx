import { StyleSheet, TextInput } from 'react-native';

import { colors } from '../theme';

/** A borderless text input in the theme's colors. Its parent draws the field around it. */
export default function AppTextInput({ style, ...inputProps }) {
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, color: colors.text },
});
