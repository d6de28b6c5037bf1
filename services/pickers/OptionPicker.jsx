import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import AppDialog from '../../components/AppDialog';
import { colors, radii, typography } from '../../theme';
import WheelDialog from './WheelDialog';

function NativePicker({ title, options, value, onChange }) {
  // Android reports null when nothing is selected.
  function handleValueChange(nextValue) {
    if (nextValue !== null) onChange(nextValue);
  }

  return (
    <Picker
      accessibilityLabel={title}
      mode="dropdown"
      themeVariant="dark"
      dropdownIconColor={colors.accent}
      selectedValue={value}
      onValueChange={handleValueChange}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={colors.text} />
      ))}
    </Picker>
  );
}

// On Android the picker is a field with a menu, and a tap on an item is final.
function AndroidOptionPicker({ isVisible, title, options, value, onSelect, onDismiss }) {
  const actions = [{ label: 'Cancel', variant: 'text', onPress: onDismiss }];
  return (
    <AppDialog isVisible={isVisible} title={title} actions={actions} onDismiss={onDismiss}>
      <View style={styles.field}>
        <NativePicker title={title} options={options} value={value} onChange={onSelect} />
      </View>
    </AppDialog>
  );
}

function IosOptionPicker({ options, ...dialogProps }) {
  const renderWheel = (value, onChange) => (
    <NativePicker title={dialogProps.title} options={options} value={value} onChange={onChange} />
  );
  return <WheelDialog {...dialogProps} renderWheel={renderWheel} />;
}

export default Platform.select({ android: AndroidOptionPicker, ios: IosOptionPicker });

const styles = StyleSheet.create({
  field: { overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.background },
  wheelItem: { fontSize: typography.subheading.fontSize, color: colors.text },
});
