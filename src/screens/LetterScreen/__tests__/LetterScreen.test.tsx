import { screen } from '@testing-library/react-native';
import { buildEvent, buildOpenEvent } from '../../../../test/eventBuilders';
import {
  enterText,
  getLetterBody,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressNotificationStop,
  relaunchApp,
} from '../../../../test/renderApp';
import type { TestOptions } from '../../../../test/testServices';
import { DAY_MS } from '../../../domain/timeUnits';
import { loadLetterDraft } from '../../../services/letter';

const EDITED_BODY = ' そうおｎ　\n';
const OUTDATED_NOTICE = /have changed since you edited/;

async function openLetter(options: TestOptions = {}) {
  const services = await launchApp({
    events: [buildEvent('10:00', '10:30'), buildOpenEvent('11:50')],
    ...options,
  });
  await openTab('Letter');
  return services;
}

async function openEditedLetter(options?: TestOptions) {
  const services = await openLetter(options);
  await enterText('Letter text', EDITED_BODY);
  return services;
}

describe('an unedited draft', () => {
  it.each(['To', 'Building', 'Sign-off'])('follows the input "%s"', async (label) => {
    await openLetter();

    await enterText(label, 'Sakura');

    expect(getLetterBody()).toContain('Sakura');
  });

  it('follows the figures', async () => {
    const services = await openLetter();

    await pressNotificationStop(services, 'open');

    expect(getLetterBody()).toContain('Number of events: 2 ');
  });

  it('switches language with its default recipient, independently of the app', async () => {
    await openLetter();

    await pressControl('radio', '日本語');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('管理会社');
    expect(getLetterBody()).toContain('管理会社 御中');
  });

  it('keeps a changed recipient on a language switch', async () => {
    await openLetter();
    await enterText('To', 'Sakura Estate');

    await pressControl('radio', '日本語');

    expect(getLetterBody()).toContain('Sakura Estate 御中');
  });
});

describe('an edited draft', () => {
  it('survives a relaunch exactly as typed', async () => {
    const services = await openEditedLetter();

    await relaunchApp(services);
    await openTab('Letter');

    expect(getLetterBody()).toBe(EDITED_BODY);
  });

  it('shows typed text without waiting for the save', async () => {
    const services = await openLetter();
    jest.spyOn(services.database, 'write').mockReturnValue(new Promise(() => undefined));

    await enterText('Letter text', EDITED_BODY);

    expect(getLetterBody()).toBe(EDITED_BODY);
  });

  it('is not outdated while the figures are unchanged', async () => {
    await openEditedLetter();

    expect(screen.queryByText(OUTDATED_NOTICE)).not.toBeOnTheScreen();
  });

  it('is kept, with a notice, when the figures change', async () => {
    const services = await openEditedLetter();

    await pressNotificationStop(services, 'open');

    expect(getLetterBody()).toBe(EDITED_BODY);
    expect(screen.getByText(OUTDATED_NOTICE)).toBeOnTheScreen();
  });

  it('is replaced once Regenerate is confirmed', async () => {
    await openEditedLetter();

    await pressButton('Regenerate');
    await pressButton('Replace');

    expect(getLetterBody()).toContain('Number of events: 1 ');
  });

  it('is kept when a language switch is cancelled', async () => {
    await openEditedLetter();

    await pressControl('radio', '日本語');
    await pressButton('Cancel');

    expect(getLetterBody()).toBe(EDITED_BODY);
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  it('stays visible, with the actions disabled, when the window has no events', async () => {
    const services = await openEditedLetter({ events: [buildEvent('10:00', '10:30')] });
    services.clock.advanceTime(31 * DAY_MS);

    await relaunchApp(services);
    await openTab('Letter');

    expect(getLetterBody()).toBe(EDITED_BODY);
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Regenerate' })).toBeDisabled();
  });

  it('is saved by Retry after a failed write', async () => {
    const services = await openEditedLetter({ faults: ['write-error'] });
    services.faults.clear();

    await pressButton('Retry');

    expect((await loadLetterDraft(services)).body).toBe(EDITED_BODY);
  });
});

it.each([
  ['To', 60],
  ['Building', 80],
  ['Sign-off', 60],
  ['Letter text', 4000],
])('limits "%s" to %i characters', async (label, maxLength) => {
  await openLetter();

  expect(screen.getByLabelText(label)).toHaveProp('maxLength', maxLength);
});

it.each(['To', 'Building', 'Sign-off', 'Letter text'])(
  'warns of a unit number in "%s" without blocking',
  async (label) => {
    await openEditedLetter();

    await enterText(label, '３０１号室');

    expect(screen.getByText(/“301号室” looks like a unit number/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Email' })).toBeEnabled();
  },
);

it.each([
  ['Copy', { clipboardText: EDITED_BODY }],
  [
    'Share',
    {
      sharedFile: {
        name: 'noise-letter-2027-01-09.txt',
        mimeType: 'text/plain',
        text: EDITED_BODY,
      },
    },
  ],
  [
    'Email',
    { mailMessage: { subject: 'A request about noise in the building', body: EDITED_BODY } },
  ],
])('passes the text on screen to %s', async (label, expectedState) => {
  const { device } = await openEditedLetter();

  await pressButton(label);

  expect(device.getState()).toMatchObject(expectedState);
});

it.each([
  ['Copy', /Couldn’t copy/],
  ['Share', /Couldn’t share/],
  ['Email', /Couldn’t open your mail app/],
])('reports a failed %s and keeps the text', async (label, expectedMessage) => {
  await openEditedLetter({ faults: ['device-error'] });

  await pressButton(label);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getLetterBody()).toBe(EDITED_BODY);
});

it('shows no confirmation after Email, because it cannot know the outcome', async () => {
  await openLetter();

  await pressButton('Email');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('hides Email when no mail account is available', async () => {
  await openLetter({ faults: ['no-mail'] });

  expect(screen.queryByRole('button', { name: 'Email' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
