import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../../components/Footnote';
import type { NoiseEvent } from '../../../domain/noiseEvent';
import { useDeviceTimeZone } from '../../../hooks/useClockValue';
import { SPACING } from '../../../styles/theme';

/** How the event was recorded and, if the device has since changed zone, in which time zone. */
export function EventOrigin({ event: { source, timeZone } }: { event: NoiseEvent }): ReactNode {
  const { t } = useTranslation();
  const deviceTimeZone = useDeviceTimeZone();
  return (
    <View style={styles.origin}>
      <Footnote
        icon={source === 'live' ? 'stopwatch-outline' : 'create-outline'}
        text={t(`eventForm.source.${source}`)}
      />
      {timeZone !== deviceTimeZone && (
        <Footnote icon="globe-outline" text={t('eventForm.otherTimeZone', { timeZone })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ origin: { gap: SPACING.xs } });
