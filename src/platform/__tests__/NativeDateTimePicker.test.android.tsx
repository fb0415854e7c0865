import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { buildEvent, LONDON, parseInstant } from '../../../test/eventBuilders';
import { pressButton, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openDatePicker() {
  const services = await createTestServices({
    timeZone: LONDON,
    events: [buildEvent('10:00:40', '10:30')],
  });
  await renderApp({ ...services, DateTimePicker: NativeDateTimePicker });
  await pressButton(/^10:00–10:30/);
  await pressButton(/^Start date/);
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

it('opens one 24-hour dialog in the time zone of the event', async () => {
  await openDatePicker();

  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{ mode: 'date', timeZoneName: 'Asia/Tokyo', is24Hour: true }],
  ]);
});

it('keeps the seconds that the date dialog zeroes', async () => {
  const dialog = await openDatePicker();
  const timestamp = parseInstant('2027-01-08T10:00+09:00');

  await act(() =>
    dialog.onValueChange!({ nativeEvent: { timestamp, utcOffset: 540 } }, new Date(timestamp)),
  );

  expect(screen.getByLabelText('Start date, Fri 8 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start time, 10:00:40')).toBeOnTheScreen();
});

it('reports a dialog that fails to open', async () => {
  const dialog = await openDatePicker();

  await act(() => dialog.onError!(new Error('No current activity')));

  expect(screen.getByText(/^Couldn’t open the picker/)).toBeOnTheScreen();
});
