import { getStationTitle, type FuelCode, type Station } from '@centilitre/domain';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ReportForm } from './ReportForm';

interface ReportButtonProps {
  station: Station;
  /** Preselected when the station sells it. */
  fuel: FuelCode;
  className?: string;
}

export function ReportButton({ station, fuel, className }: ReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Button
        label={t('reports.button')}
        icon={Flag}
        variant="secondary"
        onPress={() => setIsOpen(true)}
        className={className}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('reports.sheetTitle')}
        subtitle={`${getStationTitle(station)} · ${station.city}`}
      >
        <ReportForm station={station} fuel={fuel} onSubmitted={closeSheet} />
      </Sheet>
    </>
  );
}
