import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useReports } from '../../store/reportsStore';
import { useTabContentInset } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenTitle } from '../ui/Screen';
import { DeleteDataRow } from './DeleteDataRow';
import { DeletionPendingBanner } from './DeletionPendingBanner';
import { DisplayGroup, FuelGroup, VehicleGroup } from './PreferenceGroups';
import { SettingsGroup } from './SettingsGroup';

function ReportsRow(): ReactElement {
  const { t } = useTranslation();
  const reports = useReports();
  const unsentSummaries = (['failed', 'queued'] as const).flatMap((status) => {
    const count = reports.filter((report) => report.status === status).length;
    return count > 0 ? [t(`settings.reportCounts.${status}`, { count })] : [];
  });
  return (
    <ListRow
      label={t('reports.list.title')}
      icon={Flag}
      description={unsentSummaries.join(' · ') || undefined}
      onPress={() => router.navigate('/reports')}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { version } = useServices().config;
  const bottomInset = useTabContentInset();
  return (
    <Screen>
      <ScrollView>
        <View className="px-4" style={{ paddingBottom: bottomInset }}>
          <View className="-mb-3">
            <ScreenTitle title={t('common.tabs.settings')} />
          </View>
          <DeletionPendingBanner className="mt-3" />
          <FuelGroup />
          <VehicleGroup />
          <DisplayGroup />
          <SettingsGroup title={t('settings.groups.data')}>
            <ReportsRow />
            <ListRow
              label={t('settings.privacy.title')}
              description={t('settings.privacy.summary')}
              icon={ShieldCheck}
              onPress={() => router.navigate('/privacy')}
            />
            <ListRow
              label={t('settings.sources.title')}
              description={t('settings.sources.summary')}
              icon={BookOpen}
              onPress={() => router.navigate('/sources')}
            />
          </SettingsGroup>
          <SettingsGroup>
            <DeleteDataRow />
          </SettingsGroup>
          <AppText variant="caption" color="textSecondary" className="pb-2 pt-6 text-center">
            {t('settings.version', { version })}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
