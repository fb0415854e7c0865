import { buildLargeDataset } from '../../../dev/sampleEvents';
import { parseInstant, TOKYO } from '../../../test/eventBuilders';
import { createTestServices } from '../../../test/testServices';
import { loadEventSectionPage, type EventSection, type EventSectionPage } from '../eventLists';

const events = buildLargeDataset(parseInstant('12:00'), TOKYO, {
  eventCount: 500,
  windowEventCount: 100,
});

async function loadAllSections() {
  const services = await createTestServices({ events });
  const sections: EventSection[] = [];
  let beforeDate = null;
  do {
    const page: EventSectionPage = await loadEventSectionPage(services, beforeDate);
    sections.push(...page.sections);
    beforeDate = page.nextBeforeDate;
  } while (beforeDate);
  return sections;
}

it('pages through every event once, newest first', async () => {
  expect((await loadAllSections()).flatMap((section) => section.data)).toEqual(events);
});

it('never splits a date across pages', async () => {
  const dates = (await loadAllSections()).map((section) => section.key);
  expect(dates).toEqual([...new Set(dates)]);
});
