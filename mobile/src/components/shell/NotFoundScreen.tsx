import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <StatusMessage
          icon={Signpost}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
        </StatusMessage>
      </ScrollView>
    </Screen>
  );
}
