import {
  computeDistanceKm,
  findNearestTown,
  FRANCE_BOUNDS,
  isInBounds,
  type Coordinates,
} from '@centilitre/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildPositionSource, buildRadiusSource } from '../../map/markerSources';
import { fitCamera, getRadiusBounds } from '../../map/viewport';
import { useRuntime } from '../../runtime/RuntimeProvider';
import type { MapHandle } from '../../services/map';
import { chooseCenter, clearChosenCenter, useCenter } from '../../store/centerStore';
import { usePosition } from '../../store/locationStore';
import { usePreference } from '../../store/preferencesStore';
import { SCREEN_MARGIN } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { navigateBack } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MapAttribution } from './MapAttribution';
import { MapCanvas } from './MapCanvas';
import { OverlayGroup } from './OverlayGroup';

const AROUND_ME_DISTANCE_KM = 0.3;
const MAX_IN_TOWN_DISTANCE_KM = 2;
/** The widest radius: a point farther than this from every town has no station to compare. */
const MAX_TOWN_DISTANCE_KM = 50;
/** Shows the circle with its surroundings. */
const INITIAL_RADIUS_FACTOR = 1.5;

/** Names a point after its nearest town. Null when it is too far from France. */
function usePointLabel(point: Coordinates): string | null {
  const { t } = useTranslation();
  const town = findNearestTown(point);
  const distanceKm = computeDistanceKm(point, town);
  if (!isInBounds(point, FRANCE_BOUNDS) || distanceKm > MAX_TOWN_DISTANCE_KM) return null;
  return distanceKm <= MAX_IN_TOWN_DISTANCE_KM
    ? town.name
    : t('map.pick.near', { town: town.name });
}

/** Its tip marks the middle of the parent. */
function CenterMarker(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-1/2 items-center">
      <View
        className="size-11 items-center justify-center rounded-full border-2 border-surface bg-accent"
        style={FLOATING_SHADOW}
      >
        <Icon icon={MapPin} size={22} color="onAccent" />
      </View>
      <View className="-mt-0.5 h-4 w-1 rounded-b-full bg-accent" />
    </View>
  );
}

export function PickCenterScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const safeArea = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const center = useCenter();
  const position = usePosition();
  const radiusKm = usePreference('radiusKm');
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(() =>
    fitCamera(center ? getRadiusBounds(center, radiusKm * INITIAL_RADIUS_FACTOR) : FRANCE_BOUNDS, {
      width,
      height,
      topInset: 0,
      bottomInset: 0,
    }),
  );
  const label = usePointLabel(camera);

  function handleConfirm(): void {
    if (label === null) return;
    // The map opens on the driver, whose position must never be stored.
    if (position && computeDistanceKm(camera, position) <= AROUND_ME_DISTANCE_KM) {
      clearChosenCenter(runtime);
    } else {
      chooseCenter(runtime, { lat: camera.lat, lon: camera.lon, label });
    }
    navigateBack();
  }

  return (
    <View className="flex-1 bg-surface">
      <View className="flex-1">
        <MapCanvas
          ref={mapRef}
          label={t('map.pick.title')}
          sources={[
            buildRadiusSource(camera, radiusKm, colors),
            buildPositionSource(position, colors),
          ]}
          initialCamera={camera}
          onCameraSettle={setCamera}
        />
        <CenterMarker />
        <View className="absolute left-4 pt-2" style={{ top: safeArea.top }}>
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            variant="floating"
            onPress={navigateBack}
          />
        </View>
        <OverlayGroup className="absolute inset-x-4 bottom-2">
          <MapAttribution />
        </OverlayGroup>
      </View>
      <View className="gap-3 px-4 pt-4" style={{ paddingBottom: safeArea.bottom + SCREEN_MARGIN }}>
        <View>
          {/* One line, because a taller panel would move the map under the marker. */}
          <AppText
            role="heading"
            aria-live="polite"
            variant="price"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label ?? t('map.pick.outsideFrance')}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t('map.pick.instruction')}
          </AppText>
        </View>
        <Button label={t('map.pick.confirm')} isDisabled={label === null} onPress={handleConfirm} />
      </View>
    </View>
  );
}
