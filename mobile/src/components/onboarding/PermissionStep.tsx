import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionState } from '../../services/permission';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { StepLayout } from './StepLayout';

const BENEFIT_KEYS = ['first', 'second', 'third'] as const;

interface PermissionStepProps {
  permission: 'location' | 'notifications';
  stepIndex: number;
  icon: LucideIcon;
  benefitIcons: Record<(typeof BENEFIT_KEYS)[number], LucideIcon>;
  requestPermission: () => Promise<PermissionState>;
  onContinue: () => void;
}

export function PermissionStep({
  permission,
  stepIndex,
  icon,
  benefitIcons,
  requestPermission,
  onContinue,
}: PermissionStepProps): ReactElement {
  const { t } = useTranslation();
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'refused'>('idle');

  async function handleAllow(): Promise<void> {
    setRequestState('pending');
    const state = await requestPermission().catch((): PermissionState => 'blocked');
    if (state === 'granted') onContinue();
    else setRequestState('refused');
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
      icon={icon}
      title={t(`onboarding.${permission}.title`)}
      message={t(`onboarding.${permission}.message`)}
      buttons={buttons}
    >
      {requestState === 'refused' ? (
        <Banner
          icon={Info}
          tone="accent"
          title={t(`onboarding.${permission}.refusedTitle`)}
          message={t(`onboarding.${permission}.refusedMessage`)}
        />
      ) : (
        <Card className="px-4 py-1">
          {BENEFIT_KEYS.map((key, index) => (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <ListRow
                icon={benefitIcons[key]}
                label={t(`onboarding.${permission}.benefits.${key}`)}
              />
            </Fragment>
          ))}
        </Card>
      )}
    </StepLayout>
  );
}
