import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EMERGENCY_NUMBER } from '../content/guide';
import { useDialer } from '../hooks/useDialer';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { DialerFailureDialog } from './DialerFailureDialog';
import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';

export function EmergencyBanner({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const dialer = useDialer(EMERGENCY_NUMBER);
  return (
    <>
      <ScalingPressable
        label={t('guide.emergency')}
        onPress={() => dialer.mutate()}
        style={styles.banner}
      >
        <Icon name="call" size={22} color="onFill" />
        <View style={styles.text}>
          <AppText weight="semibold" color="onFill">
            {t('guide.emergency')}
          </AppText>
          {!isCompact && (
            <AppText variant="small" color="onFill">
              {t('guide.emergencyDetail')}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="onFill" />
      </ScalingPressable>
      {dialer.isError && (
        <DialerFailureDialog phoneNumber={EMERGENCY_NUMBER} onClose={dialer.reset} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerFill,
  },
  text: { flex: 1, marginLeft: SPACING.md },
}));
