import { searchLocations, type SearchIndex } from '@centilitre/domain';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCenter } from '../../store/centerStore';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/Card';
import { StatusMessage } from '../ui/StatusMessage';
import { replaceWithCenterPicker } from './centerActions';
import { SearchResultList } from './SearchResultList';

interface SearchResultsProps {
  index: SearchIndex;
  query: string;
}

export const SearchResults = memo(function SearchResults({
  index,
  query,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const center = useCenter();
  const results = useMemo(() => searchLocations(index, query, center), [index, query, center]);
  const stations = results.filter((result) => result.kind === 'station');
  const towns = results.filter((result) => result.kind === 'town');

  if (results.length === 0) {
    return (
      <StatusMessage
        icon={SearchX}
        tone="neutral"
        title={t('search.noResultTitle', { query })}
        message={t('search.noResultMessage')}
      >
        <Button
          label={t('search.pickOnMap')}
          icon={MapIcon}
          variant="secondary"
          onPress={replaceWithCenterPicker}
        />
      </StatusMessage>
    );
  }
  return (
    <>
      {towns.length > 0 && (
        <>
          <SectionTitle title={t('search.towns')} />
          <SearchResultList results={towns} />
        </>
      )}
      {stations.length > 0 && (
        <>
          <SectionTitle title={t('search.stations')} />
          <SearchResultList results={stations} />
        </>
      )}
    </>
  );
});
