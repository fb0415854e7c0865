import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../../../../test/renderApp';

it('lists the twelve articles in order', async () => {
  await launchApp();

  await openTab('Guide');

  const labels = screen
    .getAllByLabelText(/, /)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
  expect(labels).toEqual([
    'Keep a record',
    'Notify management',
    'Local office or mediation',
    'Get legal advice',
    'Footsteps',
    'Music/bass',
    'Voices',
    'Pets',
    'Confronting your neighbour',
    'Banging back',
    'Notes on doors',
    'Posting online',
  ]);
});

it('says that the guidance is general', async () => {
  await launchApp();

  await openTab('Guide');

  expect(
    screen.getByText(/general and describes a typical course of action in Japan/),
  ).toBeOnTheScreen();
});

it('shows the number when the dialer cannot open', async () => {
  await launchApp({ faults: ['device-error'] });
  await openTab('Guide');

  await pressButton('Feel unsafe? Call 110 now');

  expect(screen.getByText('Dial 110')).toBeOnTheScreen();
});
