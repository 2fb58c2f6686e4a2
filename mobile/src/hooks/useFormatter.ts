import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../utils/formatter';

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === 'fr' ? 'fr' : 'en';
  return useMemo(() => createFormatter(t, locale), [t, locale]);
}
