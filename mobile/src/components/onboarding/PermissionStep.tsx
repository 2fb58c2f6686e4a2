import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Fuel from 'lucide-react-native/icons/fuel';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Moon from 'lucide-react-native/icons/moon';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { PermissionState } from '../../services/permission';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { StepLayout } from './StepLayout';

const POINT_KEYS = ['first', 'second', 'third'] as const;

const STEP_ICONS = {
  location: {
    request: { main: LocateFixed, first: MapPinned, second: ShieldCheck, third: EyeOff },
    refusal: { main: MapIcon, first: Search, second: MapPinned, third: LocateFixed },
  },
  notifications: {
    request: { main: BellRing, first: TrendingDown, second: Fuel, third: Moon },
    refusal: { main: BellOff, first: Star, second: TrendingDown, third: BellRing },
  },
};

interface PermissionStepProps {
  permission: keyof typeof STEP_ICONS;
  stepIndex: number;
  requestPermission: () => Promise<PermissionState>;
  onContinue: () => void;
}

/** Explains a permission and asks for it. After a refusal, says what works without it. */
export function PermissionStep({
  permission,
  stepIndex,
  requestPermission,
  onContinue,
}: PermissionStepProps): ReactElement {
  const { t } = useTranslation();
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'refused'>('idle');
  const content = requestState === 'refused' ? 'refusal' : 'request';
  const icons = STEP_ICONS[permission][content];

  async function handleAllow(): Promise<void> {
    setRequestState('pending');
    const state = await requestPermission().catch((): PermissionState => 'blocked');
    if (state === 'granted') return onContinue();
    setRequestState('refused');
    AccessibilityInfo.announceForAccessibility(t(`onboarding.${permission}.refusal.title`));
  }

  const buttons =
    requestState === 'refused' ? (
      <Button label={t('onboarding.continue')} onPress={onContinue} />
    ) : (
      <>
        <Button
          label={t(`onboarding.${permission}.allow`)}
          isLoading={requestState === 'pending'}
          onPress={handleAllow}
        />
        <Button label={t('onboarding.skip')} variant="plain" onPress={onContinue} />
      </>
    );

  return (
    <StepLayout
      stepIndex={stepIndex}
      symbol={<Icon icon={icons.main} size={30} color="onAccent" />}
      title={t(`onboarding.${permission}.${content}.title`)}
      message={t(`onboarding.${permission}.${content}.message`)}
      buttons={buttons}
    >
      <Card className="px-4 py-1">
        {POINT_KEYS.map((key, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <ListRow
              icon={icons[key]}
              label={t(`onboarding.${permission}.${content}.points.${key}`)}
            />
          </Fragment>
        ))}
      </Card>
    </StepLayout>
  );
}
