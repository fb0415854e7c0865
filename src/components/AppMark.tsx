import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';
import { MARK } from '../styles/mark';
import type { ColorName } from '../styles/theme';

interface AppMarkProps {
  size: number;
  color: ColorName;
}

export function AppMark({ size, color }: AppMarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={MARK.viewBox}>
      <Path
        d={MARK.path}
        stroke={colors[color]}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
