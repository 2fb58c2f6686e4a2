import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useIsLargeText } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { PALETTES, type ColorRole } from '../../theme/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface RowContentProps {
  label: string;
  description?: string;
  /** The current value, shown at the end of the row. */
  value?: string;
  /** Left out when the text is large and needs the width. */
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  color?: ColorRole;
}

function RowContent({
  label,
  description,
  value,
  icon,
  leading,
  color,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading ?? (icon && !isLargeText && <Icon icon={icon} color={color ?? 'accent'} />)}
      {/* A value that does not fit beside the label goes under it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <AppText color={color}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="detail" color="textSecondary" className="max-w-full">
            {value}
          </AppText>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Without it, the row is information only. */
  onPress?: () => void;
  trailingIcon?: LucideIcon;
}

/** Rows have no side padding: their card or sheet supplies it. */
export function ListRow({
  onPress,
  trailingIcon = ChevronRight,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS} active:opacity-70`}>
      <RowContent {...content} />
      <View className="-ml-1.5">
        <Icon icon={trailingIcon} size={18} />
      </View>
    </Pressable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      className={`${ROW_CLASS} active:opacity-70`}
    >
      <RowContent {...content} />
      <View
        className={`size-6 items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent bg-accent' : 'border-text-secondary bg-transparent'}`}
      >
        {isSelected && <Icon icon={Check} size={15} color="onAccent" />}
      </View>
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch inside only draws its state. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      className={`${ROW_CLASS} active:opacity-70`}
    >
      <RowContent {...content} />
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={isOn}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
          ios_backgroundColor={colors.textSecondary}
          thumbColor={PALETTES.light.surface}
        />
      </View>
    </Pressable>
  );
}
