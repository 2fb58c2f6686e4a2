import { useCallback, useState, type ReactElement } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { refreshPosition } from '../../store/locationStore';
import { updatePreferences } from '../../store/preferencesStore';
import { requestPushPermission } from '../../store/pushPermissionStore';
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
      requestPermission={() => requestPushPermission(runtime)}
      onContinue={() => updatePreferences(runtime, { onboarded: true })}
    />
  );
}
