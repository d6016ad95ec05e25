import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { restoreTimeZone, setTimeZone } from '../../../test/support/timeZone';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function createProps(value: string | null = '2024-01-15') {
  return {
    title: 'Last maintenance',
    value,
    maximumDate: '2025-06-01',
    language: 'en' as const,
    labels: { confirm: 'OK', clear: 'Clear', cancel: 'Cancel' },
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

function openAndroidPicker(props = createProps()) {
  render(<AndroidDatePicker {...props} />);
  return { ...props, dialog: jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] };
}

function openIosPicker(props = createProps()) {
  render(<IosDatePicker {...props} />, { wrapper: PaperProvider });
  return props;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  restoreTimeZone();
});

// In each zone, the instant is on 10 March locally and on another day in UTC.
describe.each([
  ['Pacific/Auckland', '2024-03-09T11:30:00Z'],
  ['America/Los_Angeles', '2024-03-11T06:30:00Z'],
])('in %s', (timeZone, instant) => {
  beforeEach(() => {
    setTimeZone(timeZone);
  });

  it('the Android picker opens on the stored day', () => {
    expect(openAndroidPicker().dialog.value.toDateString()).toBe('Mon Jan 15 2024');
  });

  it('the Android picker confirms the local day', () => {
    const { dialog, onConfirm } = openAndroidPicker();

    dialog.onValueChange?.({} as never, new Date(instant));

    expect(onConfirm).toHaveBeenCalledWith('2024-03-10');
  });

  it('the iOS picker opens on the stored day', () => {
    openIosPicker();

    expect(screen.getByTestId('date-picker').props.value.toDateString()).toBe('Mon Jan 15 2024');
  });

  it('the iOS picker confirms the local day', () => {
    const { onConfirm } = openIosPicker();

    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(instant));
    fireEvent.press(screen.getByText('OK'));

    expect(onConfirm).toHaveBeenCalledWith('2024-03-10');
  });
});

describe('AndroidDatePicker', () => {
  it('opens once across renders', () => {
    openAndroidPicker();

    screen.rerender(<AndroidDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('clears the date through the neutral button', () => {
    const { dialog, onConfirm } = openAndroidPicker();

    dialog.onNeutralButtonPress?.();

    expect(onConfirm).toHaveBeenCalledWith(null);
  });

  it('confirms nothing when it is dismissed', () => {
    const { dialog, onConfirm, onCancel } = openAndroidPicker();

    dialog.onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('IosDatePicker', () => {
  it('confirms maximumDate when there is no value and no change', () => {
    const { onConfirm } = openIosPicker(createProps(null));

    fireEvent.press(screen.getByText('OK'));

    expect(onConfirm).toHaveBeenCalledWith('2025-06-01');
  });

  it('clears the date', () => {
    const { onConfirm } = openIosPicker();

    fireEvent.press(screen.getByText('Clear'));

    expect(onConfirm).toHaveBeenCalledWith(null);
  });

  it('confirms nothing when it is cancelled', () => {
    const { onConfirm, onCancel } = openIosPicker();

    fireEvent.press(screen.getByText('Cancel'));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
