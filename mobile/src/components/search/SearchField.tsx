import { MAX_QUERY_LENGTH } from '@centilitre/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useIsLargeText } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { navigateBack } from '../../utils/navigation';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View className="mx-4 my-2 flex-row items-center rounded-full bg-surface px-1">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        variant="plain"
        onPress={navigateBack}
      />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.title')}
        value={query}
        onChangeText={onChange}
        placeholder={t(isLargeText ? 'search.title' : 'search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 font-regular text-[1rem]"
        style={{ color: colors.textPrimary, outlineWidth: 0 }}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('search.clearQuery')}
          variant="plain"
          color="textSecondary"
          onPress={clearQuery}
        />
      )}
    </View>
  );
}
