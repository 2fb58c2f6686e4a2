import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { updatePreferences } from '../../store/preferencesStore';
import { useSelectedFuel } from '../../store/selectedFuelStore';
import { Banner } from '../ui/Banner';
import { showToast } from '../ui/toast';

/** Proposes to compare SP95 and E10 together. */
export function CombineHint({ gainCount }: { gainCount: number }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const otherFuel = useSelectedFuel() === 'sp95' ? 'e10' : 'sp95';

  function combineFuels(): void {
    updatePreferences(runtime, { combinesSp95AndE10: true });
    showToast({
      message: t('compare.combine.enabled'),
      action: {
        label: t('common.undo'),
        onPress: () => updatePreferences(runtime, { combinesSp95AndE10: false }),
      },
    });
  }

  return (
    <Banner
      icon={Fuel}
      tone="accent"
      title={t('compare.combine.title', {
        count: gainCount,
        fuel: t(`compare.combine.fuels.${otherFuel}`),
      })}
      action={{ label: t('filters.combine'), onPress: combineFuels }}
      className="mt-2"
    />
  );
}
