import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '../ui/Card';
import { Chip } from '../ui/Chip';

interface ChipGroupProps {
  title: string;
  values: string[];
  selectedValues: string[];
  onChange: (selectedValues: string[]) => void;
  /** The number of values shown until the group is expanded. */
  collapsedCount: number;
  formatLabel?: (value: string) => string;
}

/** A multiple choice whose selected values are visible even when it is collapsed. */
export function ChipGroup({
  title,
  values,
  selectedValues,
  onChange,
  collapsedCount,
  formatLabel = (value) => value,
}: ChipGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // A chip stays in place when it is unchecked.
  const [initialSelection] = useState(selectedValues);
  const listedValues = isExpanded ? values : values.slice(0, collapsedCount);
  const visibleValues = [...new Set([...listedValues, ...initialSelection, ...selectedValues])];
  const hiddenCount = values.filter((value) => !visibleValues.includes(value)).length;

  function toggleValue(value: string): void {
    const otherValues = selectedValues.filter((other) => other !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  if (visibleValues.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {visibleValues.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            variant="muted"
            label={formatLabel(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            role="button"
            label={t('filters.showMore', { count: hiddenCount })}
            accessibilityLabel={t('filters.showMoreLabel', { title })}
            trailingIcon={ChevronDown}
            isSelected={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </>
  );
}
