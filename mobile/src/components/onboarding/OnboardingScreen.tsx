import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Fuel from 'lucide-react-native/icons/fuel';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useCallback, useState, type ReactElement } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { refreshPosition } from '../../store/locationStore';
import { updatePreferences } from '../../store/preferencesStore';
import { FuelStep } from './FuelStep';
import { PermissionStep } from './PermissionStep';

export function OnboardingScreen(): ReactElement {
  const runtime = useRuntime();
  const [stepIndex, setStepIndex] = useState(0);
  const showPreviousStep = useCallback(() => setStepIndex((index) => index - 1), []);
  useAndroidBack(stepIndex > 0, showPreviousStep);

  if (stepIndex === 0) return <FuelStep onContinue={() => setStepIndex(1)} />;
  if (stepIndex === 1) {
    return (
      <PermissionStep
        key="location"
        permission="location"
        stepIndex={stepIndex}
        icon={LocateFixed}
        benefitIcons={{ first: MapPinned, second: ShieldCheck, third: EyeOff }}
        requestPermission={runtime.services.location.requestPermission}
        onContinue={() => {
          void refreshPosition(runtime);
          setStepIndex(2);
        }}
      />
    );
  }
  return (
    <PermissionStep
      key="notifications"
      permission="notifications"
      stepIndex={stepIndex}
      icon={BellRing}
      benefitIcons={{ first: TrendingDown, second: Fuel, third: Moon }}
      requestPermission={runtime.services.push.requestPermission}
      onContinue={() => updatePreferences(runtime, { onboarded: true })}
    />
  );
}
