import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSystemLinks } from '../../hooks/useSystemLinks';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { updatePreferences } from '../../store/preferencesStore';
import { requestPushPermission } from '../../store/pushPermissionStore';
import { useSubscriptionStatus } from '../../store/subscriptionStore';
import { syncSubscription } from '../../sync/subscriptionSync';
import { Banner } from '../ui/Banner';
import { useAlertBlocker } from './useAlertBlocker';

/** Says why alerts do not follow the settings yet, with the action that fixes it. */
export function AlertStatusBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useSystemLinks();
  const runtime = useRuntime();
  const blocker = useAlertBlocker();
  const { isPending, failure } = useSubscriptionStatus();

  if (blocker !== null) {
    const actions = {
      disabled: {
        label: t('alerts.status.disabledAction'),
        onPress: () => updatePreferences(runtime, { alertsEnabled: true }),
      },
      askable: {
        label: t('alerts.status.askableAction'),
        onPress: () => void requestPushPermission(runtime),
      },
      blocked: { label: t('common.openSettings'), onPress: openSettings },
    };
    return (
      <Banner
        icon={blocker === 'askable' ? Bell : BellOff}
        tone={blocker === 'askable' ? 'accent' : 'warning'}
        title={t(`alerts.status.${blocker}Title`)}
        message={t(`alerts.status.${blocker}Message`)}
        action={actions[blocker]}
        className={className}
      />
    );
  }

  if (!isPending || failure === null) return null;
  const retryAction = { label: t('common.retry'), onPress: () => void syncSubscription(runtime) };
  return (
    <Banner
      icon={CloudUpload}
      tone="accent"
      title={t('alerts.status.pendingTitle')}
      message={t(`alerts.status.${failure}Message`)}
      action={failure === 'offline' ? undefined : retryAction}
      className={className}
    />
  );
}
