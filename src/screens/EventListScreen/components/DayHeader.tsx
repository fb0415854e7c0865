import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { usePreferences } from '../../../contexts/PreferencesContext';
import type { LocalDate } from '../../../domain/localTime';
import { formatRelativeDate } from '../../../i18n/dateFormat';
import { formatCountAndTotal } from '../../../i18n/eventFormat';
import type { EventSection } from '../../../services/eventLists';
import { SPACING } from '../../../styles/theme';

interface DayHeaderProps {
  section: EventSection;
  today: LocalDate;
}

export const DayHeader = memo(function DayHeader({ section, today }: DayHeaderProps): ReactNode {
  const { language } = usePreferences();
  return (
    <View style={styles.header}>
      <AppText role="heading" weight="semibold">
        {formatRelativeDate(section.key, today, 'longWeekday', language)}
      </AppText>
      <AppText variant="small" color="textCaption">
        {formatCountAndTotal(section.data, language)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    columnGap: SPACING.sm,
  },
});
