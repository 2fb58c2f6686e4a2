import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, TEXT_SIZES } from '../../theme/tokens';
import { AppText } from './AppText';

const MULTILINE_HEIGHT = 72;
const MAX_FONT_SCALE = 2;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  /** Shown in place of `hint`. */
  error?: string | null;
  hint?: string;
  /** A unit, such as `€/L`. */
  suffix?: string;
  /** Required inside a `Sheet`, which then rises above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  isInSheet = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const idleBorderClass = isFocused ? 'border-accent' : 'border-transparent';

  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View
        className={`flex-row items-center gap-2 rounded-button border-2 bg-surface-muted px-3 ${error ? 'border-danger' : idleBorderClass}`}
      >
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: inputProps.multiline ? MULTILINE_HEIGHT : MIN_TOUCH_SIZE,
            paddingVertical: 10,
            textAlignVertical: inputProps.multiline ? 'top' : 'center',
            color: colors.textPrimary,
            fontFamily: FONT_FAMILIES.regular,
            fontSize: TEXT_SIZES.body.fontSize,
          }}
          {...inputProps}
        />
        {suffix !== undefined && <AppText color="textSecondary">{suffix}</AppText>}
      </View>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
