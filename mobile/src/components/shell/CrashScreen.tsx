import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';

/** Replaces the root layout and its providers after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider preference="system">
      <Screen>
        <ScrollView contentContainerClassName="grow justify-center p-4">
          <StatusMessage
            icon={TriangleAlert}
            tone="warning"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
          >
            <Button label={t('common.retry')} onPress={retry} />
          </StatusMessage>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}
