import type { FuelCode, Station } from '@centilitre/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openAlertSettings, useAlertActions } from '../../hooks/useAlertActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useFavorite } from '../../store/favoritesStore';
import { Chip } from '../ui/Chip';
import { useAlertBlocker } from './useAlertBlocker';

interface RestockAlertButtonProps {
  station: Station;
  fuel: FuelCode;
}

const STATE_ICONS = { off: Bell, on: BellRing, paused: BellOff };

/** Turns on the restock alert in one tap. Once it is set, opens the alert settings. */
export function RestockAlertButton({ station, fuel }: RestockAlertButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const { enableAlert } = useAlertActions();
  const isSet = useFavorite(station.id)?.rules.some((rule) => rule.fuel === fuel && rule.onRestock);
  const stateWhenSet = useAlertBlocker() === null ? 'on' : 'paused';
  const state = isSet ? stateWhenSet : 'off';
  const label = t(`alerts.restockButton.${state}`);

  return (
    <Chip
      role="button"
      variant="muted"
      icon={STATE_ICONS[state]}
      label={label}
      accessibilityLabel={`${label}, ${formatFuel(fuel)}`}
      isSelected={state === 'on'}
      onPress={() =>
        isSet ? openAlertSettings(station.id) : enableAlert(station, fuel, 'restock')
      }
      className="self-start"
    />
  );
}
