import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { usePreferences } from '../contexts/PreferencesContext';
import { useServices } from '../contexts/ServicesContext';
import {
  buildLetter,
  discardLetterEdits,
  editLetterBody,
  editLetterInput,
  type Letter,
  type LetterDraft,
  type LetterInputs,
} from '../domain/letter';
import type { Language } from '../domain/settings';
import { loadLetterDraft, saveLetterDraft } from '../services/letter';
import type { SummaryState } from '../services/summary';
import { QUERY_KEYS } from './queryClient';
import { useWriteErrorHandler } from './useWriteErrorHandler';

/** Loads the draft once per mount; from then on the editor's state is the newer copy. */
export function useStoredLetterDraft(): UseQueryResult<LetterDraft> {
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.letterDraft(useId()),
    queryFn: () => loadLetterDraft(services),
    staleTime: Infinity,
  });
}

export interface DraftStore {
  draft: LetterDraft;
  hasUnsavedChanges: boolean;
  setDraft: (draft: LetterDraft) => void;
}

/** Saves every change and never reads it back, so that saving cannot disturb an IME composition. */
export function useDraftStore(storedDraft: LetterDraft): DraftStore {
  const services = useServices();
  const [draft, setDraft] = useState(storedDraft);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const save = useMutation({
    mutationFn: (nextDraft: LetterDraft) => saveLetterDraft(services, nextDraft),
    onError: useWriteErrorHandler(),
    onSettled: (_result, error) => setHasUnsavedChanges(error !== null),
  });
  return {
    draft,
    hasUnsavedChanges,
    setDraft: (nextDraft) => {
      setDraft(nextDraft);
      save.mutate(nextDraft);
    },
  };
}

interface LetterEditor {
  letter: Letter;
  setInput: (name: keyof LetterInputs, value: string) => void;
  setBody: (body: string) => void;
  /** Discards the edits, and generates the letter in `language` from the latest figures. */
  regenerateLetter: (language: Language) => void;
}

export function useLetterEditor(
  { draft, setDraft }: DraftStore,
  { summary, period }: SummaryState,
): LetterEditor {
  const queryClient = useQueryClient();
  const { language: appLanguage } = usePreferences();
  const letter = buildLetter(draft, { summary, period, appLanguage });
  return {
    letter,
    setInput: (name, value) => setDraft(editLetterInput(draft, letter, name, value)),
    setBody: (body) => setDraft(editLetterBody(draft, letter, body)),
    regenerateLetter: (language) => {
      const isLanguageSwitch = language !== letter.language;
      setDraft(discardLetterEdits(isLanguageSwitch ? { ...draft, language } : draft));
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.summary });
    },
  };
}
