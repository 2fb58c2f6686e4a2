import { getStationTitle, toParisDate, type Closure, type Station } from '@centilitre/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import { useSnapshot } from '../../store/snapshotStore';
import { openStation } from '../../utils/navigation';
import { findReplacementStation } from '../../utils/replacementStation';
import { Banner } from '../ui/Banner';

function ClosureBanner({ closure }: { closure: Closure }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatter();
  const today = toParisDate(useNow());
  const { kind, start, end } = closure;
  if (end !== null && end < today) return null;

  const hasStarted = start <= today;
  function describeDates(): string {
    const dates = { start: formatDatePattern(start, 'D MMMM YYYY') };
    if (kind === 'temporary' && end !== null) {
      return t('station.closure.between', { ...dates, end: formatDatePattern(end, 'D MMMM YYYY') });
    }
    if (!hasStarted) return t('station.closure.from', dates);
    return t(`station.closure.${kind === 'permanent' ? 'since' : 'sinceWithoutEnd'}`, dates);
  }

  return (
    <Banner
      icon={kind === 'permanent' ? Ban : CalendarClock}
      tone={kind === 'permanent' ? 'danger' : 'warning'}
      title={t(`station.closure.${hasStarted ? 'active' : 'planned'}.${kind}`)}
      message={describeDates()}
    />
  );
}

interface DelistedBannerProps {
  station: Station;
  delistedAt: number;
}

function DelistedBanner({ station, delistedAt }: DelistedBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatter();
  const snapshot = useSnapshot();
  const today = toParisDate(useNow());
  const replacement = useMemo(
    () => findReplacementStation(snapshot?.stations ?? [], station, today) ?? undefined,
    [snapshot, station, today],
  );
  const date = formatDatePattern(toParisDate(delistedAt), 'D MMMM YYYY');
  return (
    <Banner
      icon={MapPinOff}
      title={t('station.delisted.title')}
      message={t('station.delisted.message', { date })}
      action={
        replacement && {
          label: t('station.delisted.action', { station: getStationTitle(replacement) }),
          onPress: () => openStation(replacement.id),
        }
      }
    />
  );
}

/** Explains a closure, present or to come, or a delisting. */
export function StationNotice({ station }: { station: Station }): ReactElement | null {
  if (station.delistedAt !== null) {
    return <DelistedBanner station={station} delistedAt={station.delistedAt} />;
  }
  return station.closure && <ClosureBanner closure={station.closure} />;
}
