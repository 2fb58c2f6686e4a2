import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import type { Favorite } from '../../store/favoritesStore';
import { usePreference } from '../../store/preferencesStore';
import { useStation } from '../../store/snapshotStore';
import { useIsLargeText } from '../../theme/layout';
import { getFavoriteTexts, type FavoriteStatus } from '../../utils/favoriteStatus';
import { openStation } from '../../utils/navigation';
import { BrandMonogram } from '../prices/BrandMonogram';
import { AppText } from '../ui/AppText';
import { describeStatus } from './describeStatus';
import { FavoritePrice } from './FavoritePrice';
import type { FavoriteAction } from './useFavoriteActions';

/** On a narrower screen, the name needs the monogram's width. */
const MIN_MONOGRAM_SCREEN_WIDTH = 360;

interface FavoriteSummaryProps {
  favorite: Favorite;
  /** Null without a snapshot. */
  status: FavoriteStatus | null;
  isDisabled: boolean;
  screenReaderActions: Pick<FavoriteAction, 'name' | 'label' | 'run'>[];
}

/** The name and price of a favorite. Opens Station Detail. */
export function FavoriteSummary({
  favorite,
  status,
  isDisabled,
  screenReaderActions,
}: FavoriteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const fuel = usePreference('fuel');
  const isLargeText = useIsLargeText();
  const showsMonogram = useWindowDimensions().width >= MIN_MONOGRAM_SCREEN_WIDTH && !isLargeText;
  const { brand, title, subtitle } = getFavoriteTexts(favorite, useStation(favorite.stationId));
  const display = status ? describeStatus(status, t, formatter, now) : {};
  const { price, badge, note, detail } = display;

  const spokenPrice =
    price && t('common.spokenPrice', { price: formatter.formatPrice(price.euros) });
  const spokenNote = note?.spokenText ?? note?.text;
  const spokenParts = [title, spokenPrice, badge?.label, spokenNote, detail, subtitle];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        screenReaderActions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      disabled={isDisabled}
      onPress={() => openStation(favorite.stationId, fuel)}
      className={`flex-1 gap-x-2 gap-y-1 py-3 pl-3 active:opacity-70 ${isLargeText ? 'flex-col' : 'flex-row items-center'}`}
    >
      <View className={`flex-row items-center gap-3 ${isLargeText ? '' : 'flex-1'}`}>
        {showsMonogram && <BrandMonogram brand={brand} />}
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          {detail !== undefined && (
            <AppText variant="captionStrong" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      <FavoritePrice {...display} />
    </Pressable>
  );
}
