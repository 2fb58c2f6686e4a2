import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui/toast';
import { useServices } from '../services/ServicesContext';

interface SystemLinks {
  openUrl: (url: string) => void;
  openSettings: () => void;
}

/** Opens something outside the app, and tells the user when that fails. */
export function useSystemLinks(): SystemLinks {
  const { links } = useServices();
  const { t } = useTranslation();
  const showFailure = (): void => showToast({ message: t('common.openFailed'), tone: 'danger' });
  return {
    openUrl: (url) => void links.openUrl(url).catch(showFailure),
    openSettings: () => void links.openSettings().catch(showFailure),
  };
}
