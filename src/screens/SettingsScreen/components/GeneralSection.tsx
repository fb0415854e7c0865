import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { LanguageRow } from '../../../components/LanguageRow';
import { Section } from '../../../components/Section';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { APPEARANCES, type Appearance } from '../../../domain/settings';
import { usePreferencesMutation } from '../../../hooks/useSettingsMutations';
import { OptionRow } from './OptionRow';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  automatic: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { mutate: savePreferences } = usePreferencesMutation();
  return (
    <Section title={t('settings.general')}>
      <RowCard>
        <LanguageRow
          selectedLanguage={preferences.language}
          onChange={(language) => savePreferences({ language })}
        />
        <OptionRow
          icon="contrast-outline"
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            title: t(`settings.appearances.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          selectedValue={preferences.appearance}
          onSelect={(appearance) => savePreferences({ appearance })}
        />
      </RowCard>
    </Section>
  );
}
