import type { Offer, Station } from '@centilitre/domain';
import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useOffers } from '../../hooks/useOffers';
import { resolvePinPress } from '../../map/pinPress';
import { rankOffer, summarizeView } from '../../map/visibleOffers';
import type { FeaturePress } from '../../services/map';
import { useCenter, useChosenCenter } from '../../store/centerStore';
import { usePreference } from '../../store/preferencesStore';
import { useSnapshot } from '../../store/snapshotStore';
import { useTabContentInset } from '../../theme/layout';
import { playSelectionHaptic } from '../../utils/haptics';
import { ActiveFilters } from '../filters/ActiveFilters';
import { FuelChipBar } from '../prices/FuelChipBar';
import { SearchBar } from '../search/SearchBar';
import { DataAgePill } from './DataAgePill';
import { DownloadCard } from './DownloadCard';
import { EmptyViewCard } from './EmptyViewCard';
import { LocationControls } from './LocationControls';
import { MapCanvas } from './MapCanvas';
import { OfferCard } from './OfferCard';
import { OverlayGroup } from './OverlayGroup';
import { SameSpotSheet } from './SameSpotSheet';
import { TopFade } from './TopFade';
import { useMapCamera } from './useMapCamera';
import { useMapSources } from './useMapSources';
import { useViewport } from './useViewport';

const ESTIMATED_INSETS = { topInset: 190, bottomInset: 330 };
const STATION_ZOOM = 11;

/** Holds the id, so that the card follows price updates. Choosing a centre ends the selection. */
function useSelectedOffer(offers: Offer[]): [Offer | null, (stationId: string | null) => void] {
  const chosenCenter = useChosenCenter();
  const [selection, setSelection] = useState({ stationId: null as string | null, chosenCenter });
  const stationId = selection.chosenCenter === chosenCenter ? selection.stationId : null;
  const offer = useMemo(
    () => (stationId === null ? null : offers.find(({ station }) => station.id === stationId)),
    [offers, stationId],
  );
  return [offer ?? null, (nextId) => setSelection({ stationId: nextId, chosenCenter })];
}

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const tabInset = useTabContentInset();
  const hasSnapshot = useSnapshot() !== null;
  const offers = useOffers();
  const center = useCenter();
  const radiusKm = usePreference('radiusKm');
  const { viewport, handleMapLayout, handleTopLayout, handleBottomLayout } =
    useViewport(ESTIMATED_INSETS);
  const { mapRef, camera, bounds, handleCameraSettle, followCenter, stopFollowing, moveTo } =
    useMapCamera(viewport, offers);
  const [selectedOffer, setSelectedId] = useSelectedOffer(offers);
  const [sameSpot, setSameSpot] = useState({ isOpen: false, offers: [] as Offer[] });

  const summary = useMemo(
    () => summarizeView(offers, { bounds, center, radiusKm }),
    [offers, bounds, center, radiusKm],
  );
  const { offerCount, terciles, cheapest } = summary;
  const featuredOffer = selectedOffer ?? cheapest?.offer ?? null;
  const sources = useMapSources(offers, terciles, featuredOffer);

  const deselect = (): void => setSelectedId(null);
  useAndroidBack(useIsFocused() && selectedOffer !== null, deselect);

  function selectStation(stationId: string): void {
    stopFollowing();
    setSelectedId(stationId);
  }

  function showStation(station: Station): void {
    selectStation(station.id);
    moveTo(station, STATION_ZOOM);
  }

  async function handleFeaturePress(press: FeaturePress): Promise<void> {
    playSelectionHaptic();
    // New prices can replace the cluster between the press and the query; the press then lapses.
    const result = await resolvePinPress(press, camera.zoom).catch(() => null);
    if (result?.kind === 'station') selectStation(result.stationId);
    if (result?.kind === 'cluster') {
      deselect();
      moveTo(result.point, result.zoom);
    }
    if (result?.kind === 'sameSpot') {
      const spotOffers = offers.filter(({ station }) => result.stationIds.includes(station.id));
      setSameSpot({ isOpen: true, offers: spotOffers });
    }
  }

  function renderCard(): ReactElement {
    if (!hasSnapshot) return <DownloadCard />;
    if (!featuredOffer) {
      return <EmptyViewCard bounds={bounds} offerCount={offerCount} onShowStation={showStation} />;
    }
    return (
      <OfferCard
        offer={featuredOffer}
        {...rankOffer(featuredOffer, summary)}
        onDeselect={selectedOffer && deselect}
      />
    );
  }

  return (
    <View className="flex-1 bg-background" onLayout={handleMapLayout}>
      <MapCanvas
        ref={mapRef}
        label={t('map.summary', { count: offerCount })}
        sources={sources}
        initialCamera={camera}
        onCameraSettle={handleCameraSettle}
        onFeaturePress={handleFeaturePress}
        onBackgroundPress={deselect}
      />
      <TopFade height={viewport.topInset} />
      <OverlayGroup
        className="absolute inset-x-0 top-0"
        style={{ paddingTop: safeArea.top }}
        onLayout={handleTopLayout}
      >
        <View className="mx-4 mb-1 mt-2">
          <SearchBar />
        </View>
        <FuelChipBar isFloating />
        <ActiveFilters isFloating />
        <DataAgePill />
      </OverlayGroup>
      <OverlayGroup
        className="absolute inset-x-3 bottom-0 gap-2"
        style={{ paddingBottom: tabInset }}
        onLayout={handleBottomLayout}
      >
        <LocationControls
          onLocate={() => {
            deselect();
            followCenter();
          }}
        />
        {renderCard()}
      </OverlayGroup>
      <SameSpotSheet
        {...sameSpot}
        onSelect={selectStation}
        onClose={() => setSameSpot({ ...sameSpot, isOpen: false })}
      />
    </View>
  );
}
