import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LinkButton } from '../../../components/LinkButton';
import { usePreferences } from '../../../contexts/PreferencesContext';
import type { ClosedEvent } from '../../../domain/noiseEvent';
import { formatCountAndTotal } from '../../../i18n/eventFormat';
import { SPACING } from '../../../styles/theme';

export function TodayHeader({ events }: { events: ClosedEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant="heading">
          {t('common.today')}
        </AppText>
        {events.length > 0 && (
          <AppText variant="small" color="textCaption">
            {formatCountAndTotal(events, language)}
          </AppText>
        )}
      </View>
      <LinkButton
        label={t('events.title')}
        trailingIcon="chevron-forward"
        onPress={() => navigation.navigate('EventList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
