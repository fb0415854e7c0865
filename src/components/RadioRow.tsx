import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'brand' : 'outline'}
        />
      }
    />
  );
}
