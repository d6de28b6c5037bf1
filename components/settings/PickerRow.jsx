import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import ListRow from '../ListRow';

export default function PickerRow({ icon, label, options, value, onChange }) {
  const { OptionPicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectOption(selectedValue) {
    setIsPickerVisible(false);
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value).label}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPicker
        isVisible={isPickerVisible}
        title={label}
        options={options}
        value={value}
        onSelect={selectOption}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
