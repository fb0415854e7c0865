import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useTimerState } from '../../../contexts/TimerStateContext';
import { CATEGORIES } from '../../../domain/noiseEvent';
import {
  useIsNotificationDenied,
  useSystemSettingsLink,
} from '../../../hooks/useNotificationPermission';
import { useSettingsMutation } from '../../../hooks/useSettingsMutations';
import { OptionRow } from './OptionRow';

export function RecordingSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useTimerState();
  const { mutate: saveSettings } = useSettingsMutation();
  const isNotificationDenied = useIsNotificationDenied();
  const openSystemSettings = useSystemSettingsLink();
  return (
    <Section title={t('settings.recording')}>
      <RowCard>
        <OptionRow
          icon="pricetag-outline"
          title={t('settings.defaultCategory')}
          options={CATEGORIES.map((value) => ({
            value,
            title: t(`categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          selectedValue={settings.defaultCategory}
          onSelect={(defaultCategory) => saveSettings({ defaultCategory })}
        />
        <SwitchRow
          icon={isNotificationDenied ? 'notifications-off-outline' : 'notifications-outline'}
          title={t('settings.notification')}
          subtitle={t(
            isNotificationDenied ? 'settings.notificationDenied' : 'settings.notificationDetail',
          )}
          isOn={settings.notificationsOn}
          onChange={(notificationsOn) => saveSettings({ notificationsOn })}
        />
        {isNotificationDenied && (
          <ListRow
            icon="open-outline"
            tone="warning"
            title={t('settings.openSystemSettings')}
            onPress={openSystemSettings}
          />
        )}
      </RowCard>
    </Section>
  );
}
