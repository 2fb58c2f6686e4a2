import type { FuelCode } from '@centilitre/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { usePreference } from '../../store/preferencesStore';
import { setPreferredFuel } from '../../store/selectedFuelStore';
import { useIsLargeText } from '../../theme/layout';
import { playSelectionHaptic } from '../../utils/haptics';
import { FuelSymbol } from '../prices/FuelSymbol';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StepLayout } from './StepLayout';

/** The most used fuels come first. */
const FUEL_ORDER: FuelCode[] = ['diesel', 'e10', 'sp95', 'sp98', 'e85', 'lpg'];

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
  return (
    <StepLayout
      stepIndex={0}
      icon={Droplet}
      isIconFilled
      title={t('onboarding.fuel.title')}
      message={t('onboarding.fuel.message')}
      buttons={<Button label={t('onboarding.continue')} onPress={onContinue} />}
    >
      <View role="radiogroup" aria-label={t('common.fuel')} className="flex-row flex-wrap gap-2.5">
        {FUEL_ORDER.map((fuel) => (
          <FuelOption key={fuel} fuel={fuel} />
        ))}
      </View>
    </StepLayout>
  );
}
