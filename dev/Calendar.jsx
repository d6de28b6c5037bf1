import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors, radii, TOUCH_TARGET } from '../theme';

function getMonthDates(month) {
  const dayCount = moment(month).daysInMonth();
  return Array.from({ length: dayCount }, (_, index) =>
    moment(month).add(index, 'days').format('YYYY-MM-DD'),
  );
}

function CalendarButton({ label, isDisabled, style, children, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      contentStyle={styles.buttonContent}
      {...props}
    >
      {children}
    </Touchable>
  );
}

export default function Calendar({ value, minimum, maximum, onSelect }) {
  const [month, setMonth] = useState(value.slice(0, 7));
  const dates = getMonthDates(month);
  const addMonths = (count) => setMonth(moment(month).add(count, 'months').format('YYYY-MM'));

  return (
    <View style={styles.grid}>
      <CalendarButton
        label="Previous month"
        isDisabled={dates[0] <= minimum}
        onPress={() => addMonths(-1)}
      >
        <Icon name="chevron-back" />
      </CalendarButton>
      <AppText variant="bodyStrong" style={styles.month}>
        {moment(month).format('MMMM YYYY')}
      </AppText>
      <CalendarButton
        label="Next month"
        isDisabled={dates.at(-1) >= maximum}
        onPress={() => addMonths(1)}
      >
        <Icon name="chevron-forward" />
      </CalendarButton>
      {moment.weekdaysMin().map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color={colors.secondaryText}
          style={styles.weekday}
        >
          {weekday}
        </AppText>
      ))}
      <View style={{ width: getColumnsWidth(moment(month).day()) }} />
      {dates.map((date, index) => (
        <CalendarButton
          key={date}
          label={moment(date).format('MMMM D, YYYY')}
          isDisabled={date < minimum || date > maximum}
          onPress={() => onSelect(date)}
          style={date === value && styles.selected}
        >
          <AppText color={date === value ? colors.onAccent : colors.text}>{index + 1}</AppText>
        </CalendarButton>
      ))}
    </View>
  );
}

function getColumnsWidth(columnCount) {
  return `${columnCount * 14.28}%`;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  month: { width: getColumnsWidth(5), textAlign: 'center' },
  weekday: { width: getColumnsWidth(1), textAlign: 'center', lineHeight: TOUCH_TARGET * 0.75 },
  button: { width: getColumnsWidth(1), aspectRatio: 1, borderRadius: radii.pill },
  buttonContent: { alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
});
