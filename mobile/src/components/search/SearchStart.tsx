import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { setRecentSearches, useRecentSearches } from '../../store/recentSearchesStore';
import { navigateBack } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { Card, Divider, SectionTitle } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { StatusMessage } from '../ui/StatusMessage';
import { showToast } from '../ui/toast';
import { centerOnPosition, replaceWithCenterPicker } from './centerActions';
import { SearchResultList } from './SearchResultList';

function RecentSearches(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const results = useRecentSearches();

  function clearResults(): void {
    setRecentSearches(runtime, []);
    showToast({
      message: t('search.recentCleared'),
      action: { label: t('common.undo'), onPress: () => setRecentSearches(runtime, results) },
    });
  }

  if (results.length === 0) {
    return (
      <StatusMessage
        icon={Search}
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-end justify-between">
        <SectionTitle title={t('search.recent')} />
        <Pressable
          role="button"
          aria-label={t('search.clearRecentLabel')}
          onPress={clearResults}
          className="min-h-11 min-w-11 justify-end px-1 pb-2 active:opacity-70"
        >
          <AppText variant="captionStrong" color="accent">
            {t('search.clearRecent')}
          </AppText>
        </Pressable>
      </View>
      <SearchResultList results={results} />
    </>
  );
}

/** What Search shows before anything is typed. */
export function SearchStart(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <>
      <Card className="mt-2 px-4">
        <ListRow
          icon={LocateFixed}
          label={t('search.aroundMe')}
          onPress={() => {
            centerOnPosition(runtime);
            navigateBack();
          }}
        />
        <Divider />
        <ListRow icon={MapIcon} label={t('search.pickOnMap')} onPress={replaceWithCenterPicker} />
      </Card>
      <RecentSearches />
    </>
  );
}
