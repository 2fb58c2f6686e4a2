import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useDraft } from '../../store/draftsStore';
import { updatePreferences, usePreference } from '../../store/preferencesStore';
import {
  parseVehicleSetting,
  VEHICLE_SETTING_RANGES,
  type VehicleSetting,
} from '../../utils/vehicleSettings';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface VehicleSettingFormProps {
  setting: VehicleSetting;
  savedText: string;
  onSaved: () => void;
}

function VehicleSettingForm({
  setting,
  savedText,
  onSaved,
}: VehicleSettingFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const draft = useDraft(`vehicle/${setting}`, savedText);
  const [hasError, setHasError] = useState(false);
  const unit = t(`settings.vehicle.${setting}.unit`);
  const range = { ...VEHICLE_SETTING_RANGES[setting], unit };

  function handleSave(): void {
    const value = parseVehicleSetting(setting, draft.value);
    if (value === null) return setHasError(true);
    updatePreferences(runtime, { [setting]: value });
    draft.clear();
    onSaved();
  }

  return (
    <View className="gap-4">
      <TextField
        isInSheet
        selectTextOnFocus
        label={t(`settings.vehicle.${setting}.field`)}
        suffix={unit}
        keyboardType="decimal-pad"
        value={draft.value}
        onChangeText={(nextText) => {
          draft.setValue(nextText);
          setHasError(false);
        }}
        onSubmitEditing={handleSave}
        hint={t('settings.vehicle.range', range)}
        error={hasError ? t('settings.vehicle.invalid', range) : null}
      />
      <Button label={t('common.save')} onPress={handleSave} />
    </View>
  );
}

interface VehicleSettingRowProps {
  setting: VehicleSetting;
  icon: LucideIcon;
}

export function VehicleSettingRow({ setting, icon }: VehicleSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const label = t(`settings.vehicle.${setting}.label`);
  const valueText = String(usePreference(setting)).replace('.', locale === 'fr' ? ',' : '.');
  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        value={`${valueText}\u00a0${t(`settings.vehicle.${setting}.unit`)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={label}>
        <VehicleSettingForm setting={setting} savedText={valueText} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
