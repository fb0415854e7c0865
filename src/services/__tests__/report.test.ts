import { buildEvent, buildOpenEvent, LONDON } from '../../../test/eventBuilders';
import { createTestServices, type TestOptions } from '../../../test/testServices';
import { shareReport, type ReportOptions } from '../report';

const oldEvent = buildEvent('2026-10-01T10:00+09:00', '2026-10-01T10:10+09:00');
const notedEvent = buildEvent('10:00', '10:30', { note: '<script>alert("x")</script> & <b>' });

async function renderReport(testOptions: TestOptions, options: Partial<ReportOptions> = {}) {
  const services = await createTestServices(testOptions);
  await shareReport(services, {
    period: 'last30Days',
    language: 'en',
    includesNotes: false,
    ...options,
  });
  const { name, text: html } = services.device.getState().sharedFile!;
  const rows = [...html.matchAll(/<td>.*?<\/td>/gs)].map(([row]) =>
    [...row.matchAll(/<span>(.*?)<\/span>/g)].map(([, cell]) => cell).join('|'),
  );
  return { name, html, rows };
}

it('lists every closed event with its details, oldest first', async () => {
  const { rows } = await renderReport({
    events: [
      buildEvent('10:00:05', '10:00:15', { source: 'manual' }),
      buildEvent('2027-01-08T23:40+09:00', '00:20'),
      buildOpenEvent('11:00'),
    ],
  });

  expect(rows).toEqual([
    '1|Fri 8 Jan 2027|23:40:00|00:20:00 +1|40 min|Footsteps|●|Timed live',
    '2|Sat 9 Jan 2027|10:00:05|10:00:15|10 s|Footsteps||Manual',
  ]);
});

describe('an event that the period clips', () => {
  const events = [buildEvent('2026-12-10T11:30+09:00', '2026-12-10T12:10+09:00')];

  it('shows its true times and a mark', async () => {
    expect((await renderReport({ events })).rows).toEqual([
      '*1|Thu 10 Dec 2026|11:30:00|12:10:00|40 min|Footsteps||Timed live',
    ]);
  });

  it('adds only its part inside the period to the total', async () => {
    expect((await renderReport({ events })).html).toContain(
      '<dt>Total duration</dt><dd>10 minutes</dd>',
    );
  });
});

it('leaves an old event out of the last 30 days', async () => {
  expect((await renderReport({ events: [oldEvent, notedEvent] })).rows).toHaveLength(1);
});

it('counts old events and events in the future whole under all events', async () => {
  const events = [oldEvent, buildEvent('13:00', '18:00'), buildEvent('14:00', '14:10')];

  const { html } = await renderReport({ events }, { period: 'allEvents' });

  expect(html).toContain('<dt>Total duration</dt><dd>5 hours 20 minutes</dd>');
});

it('takes the period of all events from their own dates', async () => {
  const { html } = await renderReport(
    { events: [buildEvent('01:00', '01:10')], timeZone: LONDON },
    { period: 'allEvents' },
  );

  expect(html).toContain('<dd>9 January 2027 – 9 January 2027</dd>');
});

it('leaves notes out unless they are requested', async () => {
  expect((await renderReport({ events: [notedEvent] })).html).not.toContain('alert');
});

it('prints markup in a note as typed', async () => {
  const { html } = await renderReport({ events: [notedEvent] }, { includesNotes: true });

  expect(html).toContain('&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; &amp; &lt;b&gt;');
});

it('shows an event in its own time zone and names that zone', async () => {
  const { html } = await renderReport({ events: [notedEvent], timeZone: LONDON });

  expect(html).toMatch(/10:00:00.*Asia\/Tokyo/);
});

it('names the file in the language of the report', async () => {
  expect((await renderReport({ events: [notedEvent] }, { language: 'ja' })).name).toBe(
    '騒音記録表-2027-01-09.pdf',
  );
});
