import { FRANCE_BOUNDS, isInBounds } from '@centilitre/domain';
import type { LucideIcon } from 'lucide-react-native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { openCenterPicker } from '../components/search/centerActions';
import { useRuntime } from '../runtime/RuntimeProvider';
import { requestPosition, useLocationStatus, usePosition } from '../store/locationStore';
import { useSystemLinks } from './useSystemLinks';

export interface LocationHint {
  problem: 'askable' | 'blocked' | 'disabled' | 'unavailable' | 'outsideFrance';
  text: string;
  icon: LucideIcon;
  action: { label: string; onPress: () => void };
}

/** Why the phone's position cannot be the centre, and the remedy. Null while it can, or may. */
export function useLocationHint(): LocationHint | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { openSettings } = useSystemLinks();
  const status = useLocationStatus();
  const position = usePosition();

  const isOutsideFrance = position !== null && !isInBounds(position, FRANCE_BOUNDS);
  const problem = isOutsideFrance ? 'outsideFrance' : status;
  if (problem === 'locating' || problem === 'available') return null;

  const locate = (): void => void requestPosition(runtime);
  const settingsAction = { label: t('map.location.settings'), onPress: openSettings };
  const actions = {
    askable: { label: t('map.location.enable'), onPress: locate },
    blocked: settingsAction,
    disabled: settingsAction,
    unavailable: { label: t('common.retry'), onPress: locate },
    outsideFrance: {
      label: t('map.location.pickCenter'),
      onPress: openCenterPicker,
    },
  };
  return {
    problem,
    text: t(`map.location.${problem}`),
    icon: isOutsideFrance ? MapPinOff : LocateOff,
    action: actions[problem],
  };
}
