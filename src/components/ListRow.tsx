import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { SPACING, type Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { useRowStyles } from './useRowStyles';

interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-busy' | 'disabled'
> {
  icon: IconName | number;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. It wraps below the title when both do not fit on one line. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  accessory,
  onPress,
  role = 'button',
  ...pressableProps
}: ListRowProps): ReactNode {
  const rowStyles = useRowStyles();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={[styles.text, subtitle !== undefined && styles.wrappingText]}>
          <AppText weight="semibold" color={tone === 'danger' ? 'danger' : 'textPrimary'}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="textCaption">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="textParagraph">{value}</AppText>}
        {accessory}
      </View>
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyles.row, pressed && rowStyles.pressed]}
      {...pressableProps}
    >
      {content}
      {!accessory && <Icon name="chevron-forward" size={18} color="textCaption" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  wrappingText: { flexBasis: '50%' },
});
