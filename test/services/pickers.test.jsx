import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import DatePicker from '../../services/pickers/DatePicker';
import OptionPicker from '../../services/pickers/OptionPicker';

jest.useFakeTimers();

const describeIos = Platform.OS === 'ios' ? describe : () => {};
const describeAndroid = Platform.OS === 'android' ? describe : () => {};

const onSelect = jest.fn();
const onDismiss = jest.fn();

const renderPicker = (picker) => render(picker, { wrapper: PaperProvider });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function emitNativeEvent(name, nativeEvent) {
  const host = screen.UNSAFE_root.find((node) => typeof node.type === 'string' && node.props[name]);
  act(() => host.props[name]({ nativeEvent }));
}

describe('DatePicker', () => {
  // 11 PM local time, which is the next day in UTC.
  const LATE_EVENING = new Date(2027, 0, 5, 23);
  const EXPECTED_DATES = {
    value: new Date(2027, 0, 8),
    minimumDate: new Date(2026, 6, 1),
    maximumDate: new Date(2027, 0, 10, 23, 59, 59, 999),
  };

  const createPicker = (props) => (
    <DatePicker
      isVisible
      title="Seen on"
      value="2027-01-08"
      minimum="2026-07-01"
      maximum="2027-01-10"
      onSelect={onSelect}
      onDismiss={onDismiss}
      {...props}
    />
  );

  describeIos('on iOS', () => {
    const spinWheel = () => emitNativeEvent('onChange', { timestamp: LATE_EVENING.getTime() });

    beforeEach(() => {
      renderPicker(createPicker());
    });

    test('passes the value and the limits as local dates', () => {
      expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject(EXPECTED_DATES);
    });

    test('selects nothing while the wheel turns', () => {
      spinWheel();

      expect(onSelect).not.toHaveBeenCalled();
    });

    test('Done selects the local date', () => {
      spinWheel();

      pressButton('Done');

      expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
    });

    test('Cancel dismisses and discards the draft', () => {
      spinWheel();

      pressButton('Cancel');

      expect(onDismiss).toHaveBeenCalledTimes(1);
      expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(EXPECTED_DATES.value);
    });
  });

  describeAndroid('on Android', () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
    const getDialogOptions = () => openDialog.mock.lastCall[0];

    test('opens no dialog while hidden', () => {
      renderPicker(createPicker({ isVisible: false }));

      expect(openDialog).not.toHaveBeenCalled();
    });

    test('passes the value and the limits as local dates', () => {
      renderPicker(createPicker());

      expect(getDialogOptions()).toMatchObject(EXPECTED_DATES);
    });

    test('a render with new handlers does not reopen the dialog', () => {
      renderPicker(createPicker());

      screen.rerender(createPicker({ onSelect: jest.fn(), onDismiss: jest.fn() }));

      expect(openDialog).toHaveBeenCalledTimes(1);
    });

    test('OK selects the local date', () => {
      renderPicker(createPicker());

      getDialogOptions().onValueChange({}, LATE_EVENING);

      expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
    });

    test.each(['onDismiss', 'onError'])("the dialog's %s dismisses", (callbackName) => {
      renderPicker(createPicker());

      getDialogOptions()[callbackName]();

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test('unmounting closes the dialog', () => {
      renderPicker(createPicker());

      screen.unmount();

      expect(dismissDialog).toHaveBeenCalledWith('date');
    });
  });
});

describe('OptionPicker', () => {
  const OPTIONS = [
    { value: 10, label: '10 mi' },
    { value: 25, label: '25 mi' },
  ];

  beforeEach(() => {
    renderPicker(
      <OptionPicker
        isVisible
        title="Search radius"
        options={OPTIONS}
        value={25}
        onSelect={onSelect}
        onDismiss={onDismiss}
      />,
    );
  });

  test('Cancel dismisses without a selection', () => {
    pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });

  describeIos('on iOS', () => {
    test('Done selects the value that the wheel stopped on', () => {
      emitNativeEvent('onChange', { newValue: 10, newIndex: 0 });

      pressButton('Done');

      expect(onSelect.mock.calls).toEqual([[10]]);
    });

    test('Done with an untouched wheel selects the current value', () => {
      pressButton('Done');

      expect(onSelect.mock.calls).toEqual([[25]]);
    });
  });

  describeAndroid('on Android', () => {
    test('a tap on an item selects it', () => {
      emitNativeEvent('onSelect', { position: 0 });

      expect(onSelect.mock.calls).toEqual([[10]]);
    });

    test('an empty selection is ignored', () => {
      emitNativeEvent('onSelect', { position: -1 });

      expect(onSelect).not.toHaveBeenCalled();
    });
  });
});
