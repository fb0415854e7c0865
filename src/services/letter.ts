import { LETTER_TEMPLATES } from '../content/letterTemplates';
import { readLetterDraft, writeLetterDraft } from '../database/letterDraftRepository';
import type { Letter, LetterDraft } from '../domain/letter';
import { buildDatedFileName } from './fileName';
import type { AppServices } from './types';

export function loadLetterDraft({ database }: AppServices): Promise<LetterDraft> {
  return database.read(readLetterDraft);
}

export function saveLetterDraft({ database }: AppServices, draft: LetterDraft): Promise<void> {
  return database.write((connection) => writeLetterDraft(connection, draft));
}

export function shareLetter({ sharing, clock }: AppServices, letter: Letter): Promise<void> {
  return sharing.shareTextFile({
    name: buildDatedFileName(clock, LETTER_TEMPLATES[letter.language].fileNameStem, 'txt'),
    mimeType: 'text/plain',
    text: letter.body,
  });
}
