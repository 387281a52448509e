import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  value: '2015-03-01',
  minimumDate: '1900-01-01',
  maximumDate: '2027-01-09',
  accessibilityLabel: 'Birth date',
  colorScheme: 'light',
  accentColor: '#0F766E',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([0, 23])('reports the local date of an instant at hour %i on iOS', (hour) => {
  Platform.OS = 'ios';
  render(<DatePicker {...PROPS} />);

  fireEvent(screen.getByLabelText('Birth date'), 'valueChange', {}, new Date(1941, 4, 22, hour));

  expect(PROPS.onChange).toHaveBeenCalledWith('1941-05-22');
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    render(<DatePicker {...PROPS} />);
  });

  it('opens the dialog with an explicit minimumDate', () => {
    expect(DateTimePickerAndroid.open.mock.lastCall[0].minimumDate).toEqual(
      new Date(1900, 0, 1, 12),
    );
  });

  it('reports the selected local date', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(1941, 4, 22, 12));

    expect(PROPS.onChange).toHaveBeenCalledWith('1941-05-22');
  });

  it('does not reopen the dialog when its parent renders', () => {
    screen.rerender(<DatePicker {...PROPS} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
