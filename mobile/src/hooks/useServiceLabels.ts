import { useTranslation } from 'react-i18next';

import { SERVICE_CATALOG } from '../components/station/serviceCatalog';

/** Returns a function that translates a feed's service label. An unknown one stays as published. */
export function useServiceLabels(): (service: string) => string {
  const { t } = useTranslation();
  return (service) => {
    const entry = SERVICE_CATALOG.get(service);
    return entry ? t(`station.serviceNames.${entry.messageKey}`) : service;
  };
}
