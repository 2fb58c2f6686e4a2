import type { ReactElement } from 'react';

import { useDataAgeNotice } from '../../hooks/useDataAgeNotice';
import { Banner } from '../ui/Banner';

/** The offline or frozen-feed banner. Renders nothing while prices are current. */
export function DataAgeWarning({ className }: { className?: string }): ReactElement | null {
  const notice = useDataAgeNotice();
  if (!notice?.isWarning) return null;
  return <Banner icon={notice.icon} title={notice.text} className={className} />;
}
