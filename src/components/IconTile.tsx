import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADII, type Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  /** A number is drawn as a step number. */
  icon: IconName | number;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'brand' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      {typeof icon === 'number' ? (
        <AppText weight="semibold" color={tone} isNumeric maxFontSizeMultiplier={1.3}>
          {icon}
        </AppText>
      ) : (
        <Icon name={icon} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
