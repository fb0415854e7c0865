/** The backup file's format, which docs/backup-format.md describes. */
import { array, number, object, string } from 'yup';
import { durationSchema, noteSchema } from './eventValidation';
import { isSupportedTimeZone } from './localTime';
import { CATEGORIES, EVENT_SOURCES, getDurationMs, type ClosedEvent } from './noiseEvent';

const BACKUP_FORMAT = 'monooto-backup';
const BACKUP_VERSION = 1;
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

export const MAX_BACKUP_SIZE_BYTES = 50_000_000;

export type BackupError =
  | { code: 'tooLarge' | 'truncated' | 'foreign' | 'newerVersion' }
  | { code: 'invalidEvent'; eventNumber: number };

type ParseResult =
  { status: 'valid'; events: ClosedEvent[] } | { status: 'invalid'; error: BackupError };

const timestampSchema = number().required().integer().min(0).max(MAX_TIMESTAMP);

const headerSchema = object({
  format: string().required().oneOf([BACKUP_FORMAT]),
  version: number().required().integer().min(1),
}).required();

const contentSchema = object({ events: array().required() });

const eventSchema = object({
  id: string()
    .required()
    .matches(/^[\w-]{1,64}$/),
  startAt: timestampSchema,
  endAt: timestampSchema,
  timeZone: string().required(),
  category: string().required().oneOf(CATEGORIES),
  note: noteSchema,
  source: string().required().oneOf(EVENT_SOURCES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}).required();

const STRICT = { strict: true };

function isValidEvent(value: unknown): value is ClosedEvent {
  return (
    eventSchema.isValidSync(value, STRICT) &&
    durationSchema.isValidSync(getDurationMs(value), STRICT) &&
    isSupportedTimeZone(value.timeZone)
  );
}

export function serializeBackup(events: readonly ClosedEvent[], exportedAt: number): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, events });
}

export function parseBackup(text: string): ParseResult {
  const reject = (error: BackupError): ParseResult => ({ status: 'invalid', error });

  let backup: unknown;
  try {
    backup = JSON.parse(text);
  } catch {
    const isObjectPrefix = /^\s*(\{|$)/.test(text);
    return reject({ code: isObjectPrefix ? 'truncated' : 'foreign' });
  }

  if (!headerSchema.isValidSync(backup, STRICT)) return reject({ code: 'foreign' });
  if (backup.version > BACKUP_VERSION) return reject({ code: 'newerVersion' });
  if (!contentSchema.isValidSync(backup, STRICT)) return reject({ code: 'truncated' });

  const events: ClosedEvent[] = [];
  for (const event of backup.events) {
    if (!isValidEvent(event))
      return reject({ code: 'invalidEvent', eventNumber: events.length + 1 });
    events.push(event);
  }
  return { status: 'valid', events };
}
