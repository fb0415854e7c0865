import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '../../../test/eventBuilders';
import { pressButton, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

async function openTimePicker() {
  await renderApp({ ...(await createTestServices()), DateTimePicker: NativeDateTimePicker });
  await pressButton('+ Add manually');
  await pressButton('Start time, 11:55');
  return screen.UNSAFE_getByType(DateTimePicker);
}

it('shows a spinner in a 24-hour locale and an explicit time zone', async () => {
  const spinner = await openTimePicker();

  expect(spinner.props).toMatchObject({
    mode: 'time',
    locale: 'en-GB',
    timeZoneName: 'Asia/Tokyo',
  });
});

it.each([
  ['Done', 'Start time, 09:15'],
  ['Close', 'Start time, 11:55'],
])('after %s shows "%s"', async (buttonLabel, expectedLabel) => {
  const spinner = await openTimePicker();
  fireEvent(spinner, 'valueChange', {}, new Date(parseInstant('09:15')));

  await pressButton(buttonLabel);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
