import { DEPARTMENT_NAMES, type SearchResult } from '@centilitre/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { chooseCenter } from '../../store/centerStore';
import { addRecentSearch, getSearchResultKey } from '../../store/recentSearchesStore';
import { navigateBack, openStation } from '../../utils/navigation';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { StationResultRow } from './StationResultRow';

function TownIcon(): ReactElement {
  return (
    <View className="size-10 items-center justify-center rounded-full bg-accent-container">
      <Icon icon={MapPin} color="accent" />
    </View>
  );
}

function formatDepartment(code: string): string | undefined {
  const name = DEPARTMENT_NAMES[code];
  return name && `${name} (${code})`;
}

/** A card of results. A town becomes the centre; a station opens its details. */
export function SearchResultList({ results }: { results: SearchResult[] }): ReactElement {
  const runtime = useRuntime();

  function chooseResult(result: SearchResult): void {
    Keyboard.dismiss();
    addRecentSearch(runtime, result);
    if (result.kind === 'station') {
      openStation(result.stationId);
    } else {
      chooseCenter(runtime, result);
      navigateBack();
    }
  }

  return (
    <Card className="px-3">
      {results.map((result, index) => (
        <Fragment key={getSearchResultKey(result)}>
          {index > 0 && <Divider />}
          {result.kind === 'station' ? (
            <StationResultRow result={result} onPress={() => chooseResult(result)} />
          ) : (
            <ListRow
              label={result.name}
              description={formatDepartment(result.department)}
              leading={<TownIcon />}
              onPress={() => chooseResult(result)}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
