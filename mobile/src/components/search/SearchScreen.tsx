import Info from 'lucide-react-native/icons/info';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useSnapshot } from '../../store/snapshotStore';
import { SCREEN_MARGIN } from '../../theme/layout';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonRow } from '../ui/Skeleton';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';

function SearchContent({ query }: { query: string }): ReactElement {
  const index = useSearchIndex();
  if (query === '') return <SearchStart />;
  if (index) return <SearchResults index={index} query={query} />;
  return (
    <Skeleton>
      <Card className="mt-2 px-3">
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Card>
    </Skeleton>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasSnapshot = useSnapshot() !== null;
  const [query, setQuery] = useState('');
  // The field shows each key at once; the results follow.
  const deferredQuery = useDeferredValue(query.trim());
  const scrollViewRef = useRef<ScrollView>(null);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    // The best results are at the top.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen>
      <SearchField query={query} onChange={changeQuery} />
      {/* Android is edge-to-edge, so its window does not shrink for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: insets.bottom + SCREEN_MARGIN,
          }}
        >
          {!hasSnapshot && (
            <Banner icon={Info} tone="neutral" title={t('search.townsOnly')} className="mt-2" />
          )}
          <SearchContent query={deferredQuery} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
