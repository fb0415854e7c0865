import { EMPTY_LETTER_DRAFT, type LetterDraft } from '../domain/letter';
import type { Connection } from './connection';

type LetterDraftRow = Omit<LetterDraft, 'edited'> & { edited: number };

export async function readLetterDraft(connection: Connection): Promise<LetterDraft> {
  const row = await connection.getFirstAsync<LetterDraftRow>(
    `SELECT language, recipient, building, sign_off AS signOff, edited, body,
       generated_body AS generatedBody, generated_at AS generatedAt
     FROM letter_draft WHERE id = 1`,
    [],
  );
  return row ? { ...row, edited: row.edited === 1 } : EMPTY_LETTER_DRAFT;
}

export async function writeLetterDraft(connection: Connection, draft: LetterDraft): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO letter_draft
       (id, language, recipient, building, sign_off, edited, body, generated_body, generated_at)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      draft.language,
      draft.recipient,
      draft.building,
      draft.signOff,
      Number(draft.edited),
      draft.body,
      draft.generatedBody,
      draft.generatedAt,
    ],
  );
}
