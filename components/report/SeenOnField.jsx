import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { formatDate, subtractDays } from '../../helpers/dates';
import { REPORT_WINDOW_DAYS } from '../../helpers/reliability';
import { useServices } from '../../hooks/useServices';
import { selectToday } from '../../store/selectors';
import { colors, radii } from '../../theme';
import ListRow from '../ListRow';
import FieldError from './FieldError';

export default function SeenOnField({ value, onChange, error }) {
  const { DatePicker } = useServices();
  const today = useSelector(selectToday);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function selectDate(date) {
    setIsPickerVisible(false);
    onChange(date);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        label="Seen on"
        value={formatDate(value, today)}
        style={styles.row}
        onPress={openPicker}
      />
      <FieldError message={error} />
      <DatePicker
        isVisible={isPickerVisible}
        title="Seen on"
        value={value}
        minimum={subtractDays(today, REPORT_WINDOW_DAYS)}
        maximum={today}
        onSelect={selectDate}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.field, backgroundColor: colors.surface },
});
