import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestFailure } from '../../api/relayError';
import { useRuntime, useStoreState } from '../../runtime/RuntimeProvider';
import { snapshotStore } from '../../store/snapshotStore';
import { syncSnapshot } from '../../sync/snapshotSync';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

/** The state of a screen that has no snapshot because the first download failed. */
export function DownloadFailure({ failure }: { failure: RequestFailure }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isDownloading = useStoreState(snapshotStore, (state) => state.isDownloading);
  return (
    <StatusMessage
      icon={failure === 'offline' ? WifiOff : CloudAlert}
      tone="warning"
      title={t(`common.download.${failure}Title`)}
      message={t(`common.download.${failure}Message`)}
    >
      <Button
        label={t('common.retry')}
        isLoading={isDownloading}
        onPress={() => syncSnapshot(runtime)}
      />
    </StatusMessage>
  );
}
