import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { LanguageSwitch } from '../../../components/LanguageSwitch';
import { LinkButton } from '../../../components/LinkButton';
import { Notice } from '../../../components/Notice';
import { ScreenContent } from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import type { Language } from '../../../domain/settings';
import { useLetterEditor, type DraftStore } from '../../../hooks/useLetterEditor';
import type { SummaryState } from '../../../services/summary';
import { SPACING } from '../../../styles/theme';
import { EmptyLetter } from './EmptyLetter';
import { LetterBody } from './LetterBody';
import { LetterFooter } from './LetterFooter';
import { LetterInputsCard } from './LetterInputsCard';

interface LetterEditorProps {
  draftStore: DraftStore;
  summaryState: SummaryState;
}

export function LetterEditor({ draftStore, summaryState }: LetterEditorProps): ReactNode {
  const { t } = useTranslation();
  const { draft, hasUnsavedChanges, setDraft } = draftStore;
  const { letter, setInput, setBody, regenerateLetter } = useLetterEditor(draftStore, summaryState);
  const [languageToConfirm, setLanguageToConfirm] = useState<Language | null>(null);
  const hasEvents = summaryState.summary.count > 0;

  function applyRegeneration(language: Language): void {
    setLanguageToConfirm(null);
    regenerateLetter(language);
    if (language === letter.language) showToast('success', t('letter.regenerated'));
  }

  const requestRegeneration = draft.edited ? setLanguageToConfirm : applyRegeneration;
  const regenerateAction = {
    label: t('letter.regenerate'),
    onPress: () => requestRegeneration(letter.language),
  };

  return (
    <>
      <ScreenContent footer={<LetterFooter letter={letter} hasEvents={hasEvents} />}>
        {!hasEvents && <Notice tone="warning" message={t('letter.noEvents')} />}
        {hasEvents || draft.edited ? (
          <>
            <LetterInputsCard letter={letter} onChange={setInput} />
            <View style={styles.editor}>
              <View style={styles.toolbar}>
                <LanguageSwitch
                  label={t('letter.language')}
                  selectedLanguage={letter.language}
                  onChange={requestRegeneration}
                  isDisabled={!hasEvents}
                />
                {!letter.isOutdated && (
                  <LinkButton {...regenerateAction} leadingIcon="refresh" isDisabled={!hasEvents} />
                )}
              </View>
              {letter.isOutdated && (
                <Notice tone="brand" message={t('letter.outdated')} actions={[regenerateAction]} />
              )}
              {hasUnsavedChanges && (
                <ErrorNotice
                  message={t('letter.saveFailed')}
                  actions={[{ label: t('common.retry'), onPress: () => setDraft(draft) }]}
                />
              )}
              <LetterBody letter={letter} onChange={setBody} />
            </View>
          </>
        ) : (
          <EmptyLetter />
        )}
      </ScreenContent>
      {languageToConfirm && (
        <Dialog
          icon="refresh"
          tone="warning"
          title={t('letter.regenerateTitle')}
          message={t(
            languageToConfirm === letter.language
              ? 'letter.regenerateMessage'
              : 'letter.switchLanguageMessage',
          )}
          confirmAction={{
            label: t('letter.replace'),
            onPress: () => applyRegeneration(languageToConfirm),
          }}
          onClose={() => setLanguageToConfirm(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
