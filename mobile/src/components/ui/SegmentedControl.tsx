import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-button bg-surface-muted px-0.5 ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="min-h-11 min-w-11 grow px-0.5 py-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-small px-2 ${isSelected ? 'bg-surface-selected' : 'bg-transparent'}`}
            >
              <AppText variant="captionStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
