import type { FuelCode } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import type { ColorRole } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const SHAPE_CLASSES = {
  square: 'size-9 rounded-[4px]',
  circle: 'size-10 rounded-full',
  diamond: 'size-8 rotate-45 rounded-[4px]',
};

/** The European markings that are printed on pumps and fuel caps. */
const MARKINGS: Record<FuelCode, { code: string; shape: keyof typeof SHAPE_CLASSES }> = {
  diesel: { code: 'B7', shape: 'square' },
  sp95: { code: 'E5', shape: 'circle' },
  e10: { code: 'E10', shape: 'circle' },
  sp98: { code: 'E5', shape: 'circle' },
  e85: { code: 'E85', shape: 'circle' },
  lpg: { code: 'LPG', shape: 'diamond' },
};

interface FuelSymbolProps {
  fuel: FuelCode;
  color?: ColorRole;
}

export function FuelSymbol({ fuel, color = 'textPrimary' }: FuelSymbolProps): ReactElement {
  const { colors } = useTheme();
  const { code, shape } = MARKINGS[fuel];
  return (
    <View aria-hidden className="size-10 items-center justify-center">
      <View
        className={`absolute border-2 ${SHAPE_CLASSES[shape]}`}
        style={{ borderColor: colors[color] }}
      />
      <AppText variant="micro" color={color}>
        {code}
      </AppText>
    </View>
  );
}
