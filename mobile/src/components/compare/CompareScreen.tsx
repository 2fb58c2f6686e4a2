import { countActiveFilters } from '@centilitre/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useComparison } from '../../hooks/useComparison';
import { useDataAgeNotice } from '../../hooks/useDataAgeNotice';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFilters } from '../../store/filtersStore';
import { useTabContentInset } from '../../theme/layout';
import { DataAgeWarning } from '../prices/DataAgeWarning';
import { AppText } from '../ui/AppText';
import { SectionTitle } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { CheapestCard } from './CheapestCard';
import { CombineHint } from './CombineHint';
import { CompareControls } from './CompareControls';
import { buildCompareItems, type CompareItem, type TitleItem } from './compareItems';
import { ComparePlaceholder } from './ComparePlaceholder';
import { EmptyComparison } from './EmptyComparison';
import { OfferRow } from './OfferRow';
import { ShortageBanner } from './ShortageBanner';

/** Following a row through a new sort or fuel would scroll the list away from the cheapest. */
const SCROLL_ANCHORING = { disabled: true };

function CompareSectionTitle({ item }: { item: TitleItem }): ReactElement {
  const { t } = useTranslation();
  const hasFilters = countActiveFilters(useFilters()) > 0;
  const title = t(`compare.sections.${item.key}`, { count: item.offerCount });
  // "Nearest" would be false without this mention.
  const mentionsFilters = hasFilters && item.key.startsWith('nearest');
  return <SectionTitle title={mentionsFilters ? t('compare.filteredSection', { title }) : title} />;
}

function TabBarSpacer(): ReactElement {
  return <View style={{ height: useTabContentInset() }} />;
}

function CompareFooter(): ReactElement {
  const { t } = useTranslation();
  const notice = useDataAgeNotice();
  // A warning is already at the top of the list.
  const parts = [notice?.isWarning === false && notice.text, t('compare.footer')];
  return (
    <>
      <AppText variant="caption" color="textSecondary" className="py-4 text-center">
        {parts.filter(Boolean).join(' · ')}
      </AppText>
      <TabBarSpacer />
    </>
  );
}

function ItemContent({ item }: { item: CompareItem }): ReactElement {
  switch (item.type) {
    case 'offer':
      return <OfferRow item={item} />;
    case 'cheapest':
      return <CheapestCard offer={item.offer} comparison={item.comparison} />;
    case 'combineHint':
      return <CombineHint gainCount={item.gainCount} />;
    case 'footer':
      return <CompareFooter />;
    case 'title':
      return <CompareSectionTitle item={item} />;
  }
}

function renderItem({ item }: { item: CompareItem }): ReactElement {
  return (
    <View className="px-4">
      <ItemContent item={item} />
    </View>
  );
}

const getItemKey = (item: CompareItem): string => item.key;
const getItemType = (item: CompareItem): string => item.type;

export function CompareScreen(): ReactElement {
  const result = useComparison();
  const items = useMemo(() => (result ? buildCompareItems(result) : []), [result]);
  const listRef = useRef<FlashListRef<CompareItem>>(null);

  function scrollToOutOfStock(): void {
    const index = items.findIndex((item) => item.key === 'outOfStock');
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={usePullToRefresh()}
        ListHeaderComponent={
          <>
            <CompareControls />
            <View className="px-4">
              <DataAgeWarning className="mt-2" />
              {result === null && <ComparePlaceholder />}
              {result?.shortage && (
                <ShortageBanner shortage={result.shortage} onShowStations={scrollToOutOfStock} />
              )}
              {result?.alternatives && (
                <EmptyComparison
                  comparison={result.comparison}
                  alternatives={result.alternatives}
                />
              )}
            </View>
          </>
        }
        ListEmptyComponent={TabBarSpacer}
      />
    </Screen>
  );
}
