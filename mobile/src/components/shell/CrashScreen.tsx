import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { UnreadableStoreError } from '../../runtime/storedDocuments';
import { useServices } from '../../services/ServicesContext';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';

/** Replaces the root layout and its providers after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  const [hasDiscardFailed, setHasDiscardFailed] = useState(false);
  const isUnreadable = error instanceof UnreadableStoreError;
  const cause = isUnreadable ? 'unreadable' : 'crash';
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider preference="system">
      <Screen>
        <ScrollView contentContainerClassName="grow justify-center p-4">
          <StatusMessage
            icon={TriangleAlert}
            tone="warning"
            title={t(`common.${cause}.title`)}
            message={t(hasDiscardFailed ? 'common.writeFailed' : `common.${cause}.message`)}
          >
            <Button label={t('common.retry')} onPress={retry} />
            {isUnreadable && (
              <Button
                label={t('common.unreadable.discard')}
                variant="danger"
                onPress={() =>
                  void storage
                    .multiRemove(error.storageKeys)
                    .then(retry, () => setHasDiscardFailed(true))
                }
              />
            )}
          </StatusMessage>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}
