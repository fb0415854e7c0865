import {
  buildEvent,
  buildInterval,
  buildOpenEvent,
  parseInstant,
  TOKYO,
} from '../../../test/eventBuilders';
import {
  createEditEventForm,
  createNewEventForm,
  getChangedFields,
  getDurationText,
  hasInvalidDurationText,
  reduceEventForm,
} from '../eventForm';

const now = parseInstant('12:00:42');
const newForm = createNewEventForm(now, TOKYO, 'other');
const setStartToTen = { type: 'setStart', instant: parseInstant('10:00') } as const;

it('opens a new event on the last five minutes', () => {
  expect(newForm).toMatchObject(buildInterval('11:55', '12:00'));
});

it('moves the end of a new event with its start', () => {
  expect(reduceEventForm(newForm, setStartToTen)).toMatchObject(buildInterval('10:00', '10:05'));
});

it('stops moving the end once the user has set it', () => {
  const form = reduceEventForm(newForm, { type: 'setEnd', instant: parseInstant('11:58') });
  expect(reduceEventForm(form, setStartToTen)).toMatchObject(buildInterval('10:00', '11:58'));
});

it('keeps the end of a stored event when its start changes', () => {
  const form = createEditEventForm(buildEvent('10:10', '10:30'), now, false);
  expect(reduceEventForm(form, setStartToTen)).toMatchObject(buildInterval('10:00', '10:30'));
});

it.each([
  ['0', '10', '11:55:10'],
  ['', '90', '11:56:30'],
  ['２', '３０', '11:57:30'],
  [' 2　', '', '11:57'],
])('sets the end from "%s" minutes and "%s" seconds', (minutes, seconds, expectedEnd) => {
  const form = reduceEventForm(newForm, { type: 'setDuration', text: { minutes, seconds } });
  expect(form.endAt).toBe(parseInstant(expectedEnd));
});

it.each(['1.5', '-1', 'abc', '1e2'])('treats "%s" minutes as invalid', (minutes) => {
  const form = reduceEventForm(newForm, { type: 'setDuration', text: { minutes, seconds: '0' } });
  expect(hasInvalidDurationText(form)).toBe(true);
});

it('shows no duration while the end is before the start', () => {
  const form = reduceEventForm(newForm, { type: 'setEnd', instant: parseInstant('11:00') });
  expect(getDurationText(form)).toEqual({ minutes: '', seconds: '' });
});

it('reports only the changed fields', () => {
  const event = buildOpenEvent('11:00');
  const form = reduceEventForm(createEditEventForm(event, now, false), {
    type: 'setNote',
    note: 'Loud',
  });
  expect(getChangedFields(event, form)).toEqual({ note: 'Loud' });
});
