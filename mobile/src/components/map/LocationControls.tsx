import { FRANCE_BOUNDS, isInBounds } from '@centilitre/domain';
import Locate from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useLocationHint, type LocationHint } from '../../hooks/useLocationHint';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { clearChosenCenter, useChosenCenter } from '../../store/centerStore';
import { requestPosition } from '../../store/locationStore';
import { useIsLargeText } from '../../theme/layout';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { MapAttribution } from './MapAttribution';
import { OverlayGroup } from './OverlayGroup';

function HintBubble({
  hint,
  onDismiss,
}: {
  hint: LocationHint;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View
      aria-live="polite"
      className="flex-1 flex-row items-center rounded-card bg-surface"
      style={FLOATING_SHADOW}
    >
      <Pressable
        role="button"
        aria-label={`${hint.text} ${hint.action.label}`}
        onPress={hint.action.onPress}
        className="min-h-11 flex-1 justify-center py-1.5 pl-3 active:opacity-70"
      >
        <AppText variant="caption">
          {isLargeText ? t('map.location.short') : hint.text}{' '}
          <AppText variant="captionStrong" color="accent">
            {hint.action.label}
          </AppText>
        </AppText>
      </Pressable>
      <IconButton
        icon={X}
        label={t('map.location.dismiss')}
        variant="plain"
        color="textSecondary"
        onPress={onDismiss}
      />
    </View>
  );
}

interface LocationControlsProps {
  /** Called when the position has become the centre. */
  onLocate: () => void;
}

/** The controls above the card: the location hint, the map's credits and "locate me". */
export function LocationControls({ onLocate }: LocationControlsProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hint = useLocationHint();
  const hasChosenCenter = useChosenCenter() !== null;
  const [isLocating, setIsLocating] = useState(false);
  /** Null until the user asks for the position or dismisses the hint. */
  const [isHintRequested, setIsHintRequested] = useState<boolean | null>(null);

  async function handleLocate(): Promise<void> {
    setIsLocating(true);
    const { position } = await requestPosition(runtime);
    setIsLocating(false);
    setIsHintRequested(true);
    if (position === null || !isInBounds(position, FRANCE_BOUNDS)) return;
    clearChosenCenter(runtime);
    onLocate();
  }

  const visibleHint = (isHintRequested ?? !hasChosenCenter) ? hint : null;
  return (
    <OverlayGroup>
      <OverlayGroup className="flex-row items-end justify-end gap-2">
        {visibleHint && (
          <HintBubble hint={visibleHint} onDismiss={() => setIsHintRequested(false)} />
        )}
        <IconButton
          icon={Locate}
          label={t('map.locate')}
          variant="floating"
          color="accent"
          isLoading={isLocating}
          onPress={handleLocate}
        />
      </OverlayGroup>
      <MapAttribution className={visibleHint ? 'mt-1' : '-mt-4'} />
    </OverlayGroup>
  );
}
