import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDeletionPending } from '../../hooks/useDataDeletion';
import { Banner } from '../ui/Banner';

/** Shown until the relay confirms a deletion. */
export function DeletionPendingBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsDeletionPending()) return null;
  return (
    <Banner
      icon={Clock}
      title={t('settings.deletion.pendingTitle')}
      message={t('settings.deletion.pendingMessage')}
      className={className}
    />
  );
}
