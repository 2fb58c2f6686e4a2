import { REPORT_TYPES, type ReportType } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsLargeText } from '../../theme/layout';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { REPORT_TYPE_ICONS } from './reportTypeIcons';

interface ReportTypePickerProps {
  value: ReportType;
  onChange: (type: ReportType) => void;
}

export function ReportTypePicker({ value, onChange }: ReportTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const widthClass = useIsLargeText() ? 'basis-full' : 'basis-2/5';
  return (
    <View role="radiogroup" aria-label={t('reports.type')} className="flex-row flex-wrap gap-2">
      {REPORT_TYPES.map((type) => {
        const isSelected = type === value;
        return (
          <Pressable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(type);
            }}
            className={`min-h-14 grow flex-row items-center gap-2 rounded-button border-2 px-3 py-1 active:opacity-70 ${widthClass} ${isSelected ? 'border-accent bg-accent-container' : 'border-surface-muted bg-surface-muted'}`}
          >
            <Icon icon={REPORT_TYPE_ICONS[type]} color={isSelected ? 'accent' : 'textSecondary'} />
            <AppText variant="label" className="flex-1">
              {t(`reports.types.${type}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
