import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { InfoCard } from '../../components/InfoCard';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SPACING } from '../../styles/theme';
import { BackupSection } from './components/BackupSection';
import { DeleteAllDialog } from './components/DeleteAllDialog';
import { GeneralSection } from './components/GeneralSection';
import { RecordingSection } from './components/RecordingSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <ScreenContent>
        <GeneralSection />
        <RecordingSection />
        <BackupSection />
        <Section title={t('settings.privacy')}>
          <InfoCard
            icon="shield-checkmark-outline"
            title={t('settings.privacyTitle')}
            paragraphs={[t('settings.privacySharing'), t('settings.privacyRetention')]}
          />
        </Section>
        <RowCard>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('deleteAll.action')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </RowCard>
        <View style={styles.about}>
          <AppMark size={28} color="brand" />
          <AppText variant="caption" weight="semibold" color="textParagraph">
            {t('settings.version', {
              appName: t('common.appName'),
              version: appConfig.expo.version,
            })}
          </AppText>
          <AppText variant="caption" color="textCaption">
            {t('settings.tagline')}
          </AppText>
        </View>
      </ScreenContent>
      {isConfirmingDelete && <DeleteAllDialog onClose={() => setIsConfirmingDelete(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
});
