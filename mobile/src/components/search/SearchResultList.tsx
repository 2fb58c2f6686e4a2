import {
  computeDistanceKm,
  DEPARTMENT_NAMES,
  getStationTitle,
  type SearchResult,
  type StationResult,
} from '@centilitre/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { chooseCenter, useCenter } from '../../store/centerStore';
import { addRecentSearch, getSearchResultKey } from '../../store/recentSearchesStore';
import { useStation } from '../../store/snapshotStore';
import { navigateBack, openStation } from '../../utils/navigation';
import { formatAddressUnderTitle } from '../../utils/stationAddress';
import { BrandMonogram } from '../prices/BrandMonogram';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface StationResultRowProps {
  result: StationResult;
  onPress: () => void;
}

function StationResultRow({ result, onPress }: StationResultRowProps): ReactElement {
  const { formatDistance } = useFormatter();
  const center = useCenter();
  // A recent search can outlive its station.
  const station = useStation(result.stationId);
  const distance = center && formatDistance(computeDistanceKm(center, result));
  const details = [distance, station && formatAddressUnderTitle(station)];
  return (
    <ListRow
      label={station ? getStationTitle(station) : result.label}
      description={details.filter(Boolean).join(' · ')}
      leading={<BrandMonogram brand={station?.brand ?? null} />}
      onPress={onPress}
    />
  );
}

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
