import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toLocalDate } from '../../helpers/dates';
import WheelDialog from './WheelDialog';

// moment reads YYYY-MM-DD as a local date. The Date constructor would read it as UTC.
function toNativeDates({ value, minimum, maximum }) {
  return {
    value: moment(value).toDate(),
    minimumDate: moment(minimum).toDate(),
    maximumDate: moment(maximum).endOf('day').toDate(),
  };
}

// The library's component resets Android's dialog on every render, so this opens it once instead.
function AndroidDatePicker({ isVisible, value, minimum, maximum, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toNativeDates({ value, minimum, maximum }),
      mode: 'date',
      onValueChange: (event, date) => onSelect(toLocalDate(date)),
      onDismiss,
      onError: () => onDismiss(),
    });
  });

  useEffect(() => {
    if (!isVisible) return undefined;
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [isVisible]);

  return null;
}

function IosDatePicker({ minimum, maximum, ...dialogProps }) {
  const renderWheel = (value, onChange) => (
    <DateTimePicker
      {...toNativeDates({ value, minimum, maximum })}
      mode="date"
      display="spinner"
      themeVariant="dark"
      onValueChange={(event, date) => onChange(toLocalDate(date))}
      style={styles.wheel}
    />
  );
  return <WheelDialog {...dialogProps} renderWheel={renderWheel} />;
}

/** `value`, `minimum`, `maximum` and the argument of `onSelect` are local `YYYY-MM-DD` dates. */
export default Platform.select({ android: AndroidDatePicker, ios: IosDatePicker });

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
