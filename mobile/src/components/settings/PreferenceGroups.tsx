import { FUEL_CODES } from '@centilitre/domain';
import Bell from 'lucide-react-native/icons/bell';
import Blend from 'lucide-react-native/icons/blend';
import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { updatePreferences, usePreference } from '../../store/preferencesStore';
import { setPreferredFuel } from '../../store/selectedFuelStore';
import { FuelSymbol } from '../prices/FuelSymbol';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { ChoiceSetting } from './ChoiceSetting';
import { SettingsGroup } from './SettingsGroup';
import { VehicleSettingRow } from './VehicleSettingRow';

export function FuelGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const runtime = useRuntime();
  return (
    <SettingsGroup title={t('settings.groups.prices')}>
      <ChoiceSetting
        label={t('settings.preferredFuel')}
        icon={Droplet}
        options={FUEL_CODES.map((fuel) => ({
          value: fuel,
          label: formatFuel(fuel),
          leading: <FuelSymbol fuel={fuel} />,
        }))}
        value={usePreference('fuel')}
        onChange={(fuel) => setPreferredFuel(runtime, fuel)}
      />
      <SwitchRow
        label={t('settings.combinedFuels.label')}
        description={t('settings.combinedFuels.description')}
        icon={Blend}
        isOn={usePreference('combinesSp95AndE10')}
        onChange={(combinesSp95AndE10) => updatePreferences(runtime, { combinesSp95AndE10 })}
      />
      <SwitchRow
        label={t('settings.alerts.label')}
        description={t('settings.alerts.description')}
        icon={Bell}
        isOn={usePreference('alertsEnabled')}
        onChange={(alertsEnabled) => updatePreferences(runtime, { alertsEnabled })}
      />
    </SettingsGroup>
  );
}

export function VehicleGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.groups.vehicle')} footer={t('settings.vehicle.purpose')}>
      <VehicleSettingRow setting="fillVolumeLitres" icon={Fuel} />
      <VehicleSettingRow setting="consumptionPer100Km" icon={Gauge} />
    </SettingsGroup>
  );
}

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <SettingsGroup title={t('settings.groups.display')}>
      <ChoiceSetting
        label={t('settings.theme.label')}
        icon={SunMoon}
        options={[
          { value: 'system', label: t('settings.automatic'), icon: Smartphone },
          { value: 'light', label: t('settings.theme.light'), icon: Sun },
          { value: 'dark', label: t('settings.theme.dark'), icon: Moon },
        ]}
        value={usePreference('theme')}
        onChange={(theme) => updatePreferences(runtime, { theme })}
      />
      <ChoiceSetting
        label={t('settings.language')}
        icon={Languages}
        // A language keeps its own name, so that its speakers can find it.
        options={[
          { value: 'system', label: t('settings.automatic') },
          { value: 'fr', label: 'Français' },
          { value: 'en', label: 'English' },
        ]}
        value={usePreference('language')}
        onChange={(language) => updatePreferences(runtime, { language })}
      />
      <ListRow label={t('settings.distanceUnit')} icon={Ruler} value="km" />
    </SettingsGroup>
  );
}
