import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getBrandStyle, MONOGRAM_TEXT_COLOR } from '../../theme/brandStyles';
import { FONT_FAMILIES, RADII } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

interface BrandMonogramProps {
  brand: string | null;
  size?: number;
}

export function BrandMonogram({ brand, size = 40 }: BrandMonogramProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: Math.min(RADII.button, size * 0.3) };
  if (brand === null) {
    return (
      <View className="items-center justify-center bg-surface-muted" style={shape}>
        <Icon icon={Fuel} size={size / 2} />
      </View>
    );
  }

  const { letter, color } = getBrandStyle(brand);
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ ...shape, backgroundColor: color }}
    >
      <Text
        allowFontScaling={false}
        style={{
          color: MONOGRAM_TEXT_COLOR,
          fontFamily: FONT_FAMILIES.bold,
          fontSize: size * 0.42,
        }}
      >
        {letter}
      </Text>
    </View>
  );
}
