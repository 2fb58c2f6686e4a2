import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { MICRO_FONT_SIZE, type ColorRole } from '../../theme/tokens';

const VARIANT_CLASSES = {
  title: 'font-bold text-title tracking-[-0.6px]',
  heading: 'font-bold text-heading tracking-[-0.3px]',
  price: 'font-bold text-price',
  bodyStrong: 'font-semibold text-body',
  body: 'font-regular text-body',
  label: 'font-semibold text-detail',
  detail: 'font-regular text-detail',
  captionStrong: 'font-semibold text-caption',
  caption: 'font-regular text-caption',
  micro: 'font-semibold',
};

const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Gives all digits one width, so that prices align. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isTabular = false,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isMicro = variant === 'micro';
  return (
    <Text
      allowFontScaling={!isMicro}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[
        { color: colors[color] },
        isMicro && { fontSize: MICRO_FONT_SIZE },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
