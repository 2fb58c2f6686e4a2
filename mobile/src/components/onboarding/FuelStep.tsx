import type { FuelCode } from '@centilitre/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { usePreference } from '../../store/preferencesStore';
import { setPreferredFuel } from '../../store/selectedFuelStore';
import { useIsLargeText } from '../../theme/layout';
import { LOGO_PATH, LOGO_SIZE } from '../../theme/logo';
import { useTheme } from '../../theme/ThemeProvider';
import { playSelectionHaptic } from '../../utils/haptics';
import { FuelSymbol } from '../prices/FuelSymbol';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StepLayout } from './StepLayout';

/** The most used fuels come first. */
const FUEL_ORDER: FuelCode[] = ['diesel', 'e10', 'sp95', 'sp98', 'e85', 'lpg'];

function Logo(): ReactElement {
  return (
    <Svg width={40} height={40} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Path d={LOGO_PATH} fill={useTheme().colors.onAccent} />
    </Svg>
  );
}

function FuelOption({ fuel }: { fuel: FuelCode }): ReactElement {
  const runtime = useRuntime();
  const label = useFormatter().formatFuel(fuel);
  const isSelected = usePreference('fuel') === fuel;
  const widthClass = useIsLargeText() ? 'basis-full' : 'basis-2/5';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        setPreferredFuel(runtime, fuel);
      }}
      className={`min-h-20 grow flex-row items-center gap-2.5 rounded-card border-2 px-3 active:opacity-70 ${widthClass} ${isSelected ? 'border-accent bg-accent-container' : 'border-surface bg-surface'}`}
    >
      <FuelSymbol fuel={fuel} />
      <AppText variant="bodyStrong">{label}</AppText>
      {isSelected && (
        <View className="absolute right-2 top-2">
          <Icon icon={CircleCheck} size={18} color="accent" />
        </View>
      )}
    </Pressable>
  );
}

export function FuelStep({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  // Large text would push the fuels off the screen, so the introduction then follows them.
  const isLargeText = useIsLargeText();
  const title = t('onboarding.fuel.title');
  const message = t('onboarding.fuel.message');
  const question = t('onboarding.fuel.question');
  return (
    <StepLayout
      stepIndex={0}
      symbol={<Logo />}
      title={isLargeText ? question : title}
      message={isLargeText ? undefined : `${message} ${question}`}
      buttons={<Button label={t('onboarding.continue')} onPress={onContinue} />}
    >
      <View role="radiogroup" aria-label={t('common.fuel')} className="flex-row flex-wrap gap-2.5">
        {FUEL_ORDER.map((fuel) => (
          <FuelOption key={fuel} fuel={fuel} />
        ))}
      </View>
      {isLargeText && <AppText color="textSecondary">{`${title} ${message}`}</AppText>}
    </StepLayout>
  );
}
