import type { LucideIcon } from 'lucide-react-native';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../ui/Card';
import { ListRow, RadioRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ChoiceSettingProps<Value> {
  label: string;
  icon: LucideIcon;
  options: { value: Value; label: string; icon?: LucideIcon; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current option, and opens a sheet to choose another. */
export function ChoiceSetting<Value extends string>({
  label,
  icon,
  options,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <View role="radiogroup" aria-label={label}>
          {options.map(({ value: optionValue, ...rowContent }, index) => (
            <Fragment key={optionValue}>
              {index > 0 && <Divider />}
              <RadioRow
                {...rowContent}
                isSelected={optionValue === value}
                onSelect={() => {
                  onChange(optionValue);
                  setIsOpen(false);
                }}
              />
            </Fragment>
          ))}
        </View>
      </Sheet>
    </>
  );
}
