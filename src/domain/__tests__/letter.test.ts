import * as fc from 'fast-check';
import { buildLargeDataset } from '../../../dev/sampleEvents';
import { buildEvent, parseInstant, TOKYO } from '../../../test/eventBuilders';
import {
  buildLetter,
  editLetterBody,
  editLetterInput,
  EMPTY_LETTER_DRAFT,
  type LetterDraft,
} from '../letter';
import { getDateRange } from '../localTime';
import type { ClosedEvent } from '../noiseEvent';
import { LANGUAGES, type Language } from '../settings';
import { computeSummary, getSummaryWindow } from '../summary';
import { DAY_MS } from '../timeUnits';
import { findUnitNumber } from '../unitNumber';

const NOW = parseInstant('23:59');
const EVENTS = [buildEvent('00:00', '04:00'), buildEvent('14:00', '15:30')];

function buildTestLetter(
  appLanguage: Language,
  draft: Partial<LetterDraft> = {},
  events: ClosedEvent[] = EVENTS,
  now = NOW,
) {
  return buildLetter(
    { ...EMPTY_LETTER_DRAFT, ...draft },
    {
      summary: computeSummary(events, now),
      period: getDateRange(getSummaryWindow(now), TOKYO),
      appLanguage,
    },
  );
}

it('lists every figure in English', () => {
  expect(buildTestLetter('en').body).toContain(
    [
      '- Period: 10 December 2026 – 9 January 2027',
      '- Number of events: 2 (on 1 day)',
      '- Total duration: 5 hours 30 minutes',
      '- Average per event: 2 hours 45 minutes',
      '- Longest: 4 hours (9 January)',
      '- Share at night (22:00–06:00): 72.7%',
      '- Hour with the most noise: 00:00–01:00',
    ].join('\n'),
  );
});

it('lists every figure in Japanese', () => {
  expect(buildTestLetter('ja').body).toContain(
    [
      '・期間：2026年12月10日〜2027年1月9日',
      '・回数：2回（計1日）',
      '・合計時間：5時間30分',
      '・1回あたりの平均：2時間45分',
      '・最長：4時間（1月9日）',
      '・夜間（22:00〜06:00）の割合：72.7%',
      '・最も多い時間帯：00:00〜01:00',
    ].join('\n'),
  );
});

it.each([
  ['さくら管理', 'さくら管理 御中'],
  ['田中様　', '田中様'],
  ['さくら管理 御中', 'さくら管理 御中'],
  ['大家さん', '大家さん'],
  ['田中様（さくら管理）', '田中様（さくら管理）'],
  ['ご担当者', 'ご担当者様'],
  [' ', '管理会社 御中'],
])('addresses "%s" as "%s"', (recipient, expectedLine) => {
  expect(buildTestLetter('ja', { recipient }).body.split('\n')).toContain(expectedLine);
});

it('puts the building in the subject', () => {
  expect(buildTestLetter('ja', { building: ' さくらハイツ ' }).subject).toBe(
    '生活音についてのご相談（さくらハイツ）',
  );
});

it('names the dominant category', () => {
  expect(buildTestLetter('en').body).toContain('what sounds like footsteps');
});

it('asks about the night hours when the record has night noise', () => {
  expect(buildTestLetter('en').body).toContain('especially at night');
});

it('does not ask about the night hours when the record has no night noise', () => {
  expect(buildTestLetter('en', {}, [buildEvent('14:00', '15:00')]).body).not.toContain(
    'especially at night',
  );
});

it('does not describe one event as repeated', () => {
  expect(buildTestLetter('ja', {}, [buildEvent('14:00', '15:00')]).body).not.toContain('繰り返し');
});

it('keeps placeholder syntax in an input as typed', () => {
  expect(buildTestLetter('en', { signOff: '{{count}} $t(common.back) $&' }).body).toContain(
    '{{count}} $t(common.back) $&',
  );
});

it('treats a body that is typed back to the generated text as unedited', () => {
  const letter = buildTestLetter('en');
  const editedDraft = editLetterBody(EMPTY_LETTER_DRAFT, letter, 'Edited');
  expect(editLetterBody(editedDraft, letter, letter.generatedBody).edited).toBe(false);
});

it('treats a cleared body as edited when the window has no events', () => {
  const letter = buildTestLetter('en', {}, []);
  expect(editLetterBody(EMPTY_LETTER_DRAFT, letter, '').edited).toBe(true);
});

it('lets a recipient that is typed back to the default follow the language', () => {
  const draft = editLetterInput(
    EMPTY_LETTER_DRAFT,
    buildTestLetter('en'),
    'recipient',
    'Management company',
  );
  expect(buildTestLetter('ja', draft).recipient).toBe('管理会社');
});

it('keeps the language of an edited draft when the app language changes', () => {
  const editedDraft = editLetterBody(EMPTY_LETTER_DRAFT, buildTestLetter('en'), 'Edited');
  expect(buildTestLetter('ja', editedDraft)).toMatchObject({
    language: 'en',
    body: 'Edited',
    isOutdated: false,
  });
});

it.each(LANGUAGES)('never triggers its own unit-number warning in %s', (language) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1200 }), fc.nat(365), (eventCount, dayOffset) => {
      const now = NOW + dayOffset * DAY_MS;
      const events = buildLargeDataset(now, TOKYO, { eventCount, windowEventCount: eventCount });
      expect(findUnitNumber(buildTestLetter(language, {}, events, now).body)).toBeNull();
    }),
    { seed: 4 },
  );
});
