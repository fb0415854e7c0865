import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/settings';
import { LanguageSwitch } from './LanguageSwitch';
import { ListRow } from './ListRow';

interface LanguageRowProps {
  selectedLanguage: Language;
  onChange: (language: Language) => void;
}

export function LanguageRow(switchProps: LanguageRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="language-outline"
      title={t('settings.language')}
      accessory={<LanguageSwitch label={t('settings.language')} {...switchProps} />}
    />
  );
}
