import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../../test/eventBuilders';
import { launchApp, openTab, pressButton, pressControl } from '../../../../test/renderApp';
import type { TestOptions, TestServices } from '../../../../test/testServices';

const TWO_MONTHS_LATER = '2027-03-09T12:00+09:00';

async function openReport(options: TestOptions = {}) {
  const services = await launchApp({
    events: [buildEvent('10:00', '10:30', { note: 'Private note' })],
    ...options,
  });
  await openTab('Summary');
  await pressButton(/^Noise record \(PDF\)/);
  return services;
}

async function createReportHtml({ device }: TestServices) {
  await pressButton('Create and share PDF');
  return device.getState().sharedFile!.text;
}

it('leaves notes out by default', async () => {
  expect(await createReportHtml(await openReport())).not.toContain('Private note');
});

it('includes notes on request', async () => {
  const services = await openReport();

  await pressControl('switch', /^Include notes/);

  expect(await createReportHtml(services)).toContain('Private note');
});

it('uses the chosen language', async () => {
  const services = await openReport();

  await pressControl('radio', '日本語');

  expect(await createReportHtml(services)).toContain('<h1>騒音記録表</h1>');
});

it('reports all events by default when every event is older than 30 days', async () => {
  expect(await createReportHtml(await openReport({ now: TWO_MONTHS_LATER }))).toContain('10:30:00');
});

it('disables the action for a period without events', async () => {
  await openReport({ now: TWO_MONTHS_LATER });

  await pressControl('radio', /^Last 30 days/);

  expect(screen.getByRole('button', { name: 'Create and share PDF' })).toBeDisabled();
});

it('shows progress and refuses a second tap', async () => {
  const { device } = await openReport({ faults: ['share-pending'] });

  await pressButton('Create and share PDF');
  await pressButton('Creating the PDF…');

  expect(device.getState().shareCount).toBe(1);
});

it('reports a failure', async () => {
  await openReport({ faults: ['device-error'] });

  await pressButton('Create and share PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share/);
});
