import { useState, type ReactNode } from 'react';
import { RowCard } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet } from '../../../components/Sheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; title: string; icon: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export function OptionRow<Value extends string>({
  icon,
  title,
  options,
  selectedValue,
  onSelect,
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowCard>
            {options.map((option) => (
              <RadioRow
                key={option.value}
                icon={option.icon}
                title={option.title}
                isSelected={option === selectedOption}
                onPress={() => {
                  setIsOpen(false);
                  onSelect(option.value);
                }}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
