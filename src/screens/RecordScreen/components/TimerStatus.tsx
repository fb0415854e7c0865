import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ScalingPressable } from '../../../components/ScalingPressable';
import { usePreferences } from '../../../contexts/PreferencesContext';
import type { LocalDate } from '../../../domain/localTime';
import type { NoiseEvent } from '../../../domain/noiseEvent';
import { formatDate } from '../../../i18n/dateFormat';
import { formatEventStart } from '../../../i18n/eventFormat';
import { createStyleHook } from '../../../styles/createStyleHook';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../styles/theme';

// Every state has the same fixed height, so that the timer button below never moves.
const SINGLE_LINE_TEXT = {
  variant: 'small',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
  style: { flexShrink: 1 },
} as const;

interface TimerStatusProps {
  today: LocalDate;
  openEvent: NoiseEvent | null;
  isJustSaved: boolean;
  onChangeCategory: () => void;
}

export function TimerStatus({
  today,
  openEvent,
  isJustSaved,
  onChangeCategory,
}: TimerStatusProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();

  if (openEvent) {
    const startLabel = formatEventStart(openEvent, today, language);
    return (
      <ScalingPressable
        label={startLabel}
        accessibilityHint={t('record.editStartHint')}
        onPress={() => navigation.navigate('EventForm', { eventId: openEvent.id })}
        style={styles.status}
      >
        <View style={[styles.pill, styles.runningPill]}>
          <Icon name="ellipse" size={9} color="warning" />
          <AppText {...SINGLE_LINE_TEXT} weight="semibold" color="warning">
            {startLabel}
          </AppText>
          <Icon name="pencil" size={13} color="warning" />
        </View>
      </ScalingPressable>
    );
  }

  if (isJustSaved) {
    return (
      <ScalingPressable
        label={t('record.changeType')}
        onPress={onChangeCategory}
        style={styles.status}
      >
        <View style={styles.pill}>
          <Icon name="checkmark-circle" size={16} color="brand" />
          <AppText {...SINGLE_LINE_TEXT} weight="semibold" color="brand">
            {t('record.saved')}
          </AppText>
          <View style={styles.divider} />
          <Icon name="pricetag-outline" size={15} color="brand" />
          <AppText {...SINGLE_LINE_TEXT} weight="semibold" color="brand">
            {t('record.changeType')}
          </AppText>
        </View>
      </ScalingPressable>
    );
  }

  return (
    <View style={styles.status}>
      <AppText {...SINGLE_LINE_TEXT} color="textCaption">
        {formatDate(today, 'longWeekday', language)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  status: { height: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.brandTint,
  },
  runningPill: { backgroundColor: colors.warningTint },
  divider: {
    width: 1,
    height: 14,
    marginHorizontal: SPACING.xs,
    backgroundColor: colors.brand,
    opacity: 0.35,
  },
}));
