import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenTitle } from '../ui/Screen';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenTitle title={t('common.tabs.statistics')} />
    </Screen>
  );
}
