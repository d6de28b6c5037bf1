import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, fonts, TOUCH_TARGET, typography } from '../../theme';
import AppTextInput from '../AppTextInput';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { searchFieldStyles } from './searchFieldStyles';

export default function SearchField({ value, isLoading, onChange, onSubmit }) {
  return (
    <View style={[searchFieldStyles.field, searchFieldStyles.content, styles.field]}>
      {isLoading ? (
        <ActivityIndicator size={20} aria-hidden />
      ) : (
        <Icon name="search-outline" color={colors.accent} />
      )}
      <AppTextInput
        aria-label="Town name"
        placeholder="Search a town"
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        submitBehavior="submit"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.secondaryText}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
});
