import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { LetterDraft } from '../../domain/letter';
import { useDraftStore, useStoredLetterDraft } from '../../hooks/useLetterEditor';
import { useSummary } from '../../hooks/useSummary';
import { LetterEditor } from './components/LetterEditor';

/** Holds the draft above the summary's QueryView, so that a failed refetch loses no typed text. */
function LoadedLetter({ storedDraft }: { storedDraft: LetterDraft }): ReactNode {
  const draftStore = useDraftStore(storedDraft);
  const summaryQuery = useSummary();
  return (
    <QueryView query={summaryQuery}>
      {(summaryState) => <LetterEditor draftStore={draftStore} summaryState={summaryState} />}
    </QueryView>
  );
}

export function LetterScreen(): ReactNode {
  const { t } = useTranslation();
  const draftQuery = useStoredLetterDraft();
  return (
    <Screen title={t('tabs.Letter')}>
      <QueryView query={draftQuery}>
        {(storedDraft) => <LoadedLetter storedDraft={storedDraft} />}
      </QueryView>
    </Screen>
  );
}
