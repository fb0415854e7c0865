import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../../../../test/renderApp';

async function openArticle(title: string) {
  const services = await launchApp();
  await openTab('Guide');
  await pressButton(new RegExp(`^${title},`));
  return services;
}

it.each([
  ['Pets', 'Feel unsafe? Call 110 now', '110'],
  ['Voices', 'Call 189', '189'],
  ['Get legal advice', 'Call 0570-078377', '0570-078377'],
])('in "%s" dials from "%s"', async (title, label, expectedNumber) => {
  const { device } = await openArticle(title);

  await pressButton(label);

  expect(device.getState().dialedNumber).toBe(expectedNumber);
});

it('copies #9110, which iOS does not dial', async () => {
  const { device } = await openArticle('Confronting your neighbour');

  await pressButton('Copy #9110');

  expect(device.getState().clipboardText).toBe('#9110');
});

it.each([
  ['Keep a record', 'Go to Record', 'Monooto'],
  ['Keep a record', 'Notify management, Next step', 'Notify management'],
  ['Notify management', 'Write the letter', 'Letter'],
  ['Local office or mediation', 'Create the noise record', 'Noise record'],
])('in "%s" navigates from "%s" to "%s"', async (title, label, expectedHeading) => {
  await openArticle(title);

  await pressButton(label);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
