import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReports } from '../../store/reportsStore';
import { SCREEN_MARGIN } from '../../theme/layout';
import { Button } from '../ui/Button';
import { BackBar, Screen, ScreenTitle } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';
import { ReportCard } from './ReportCard';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reports = useReports();
  return (
    <Screen>
      <BackBar />
      <FlashList
        data={reports}
        keyExtractor={({ report }) => report.id}
        renderItem={({ item }) => (
          <View className="pb-2.5">
            <ReportCard stored={item} />
          </View>
        )}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
        ListHeaderComponent={
          <ScreenTitle
            title={t('reports.list.title')}
            subtitle={reports.length > 0 ? t('reports.list.subtitle') : undefined}
          />
        }
        ListEmptyComponent={
          <StatusMessage
            icon={Flag}
            title={t('reports.list.emptyTitle')}
            message={t('reports.list.emptyMessage')}
          >
            <Button label={t('reports.list.emptyAction')} onPress={() => router.dismissTo('/')} />
          </StatusMessage>
        }
      />
    </Screen>
  );
}
