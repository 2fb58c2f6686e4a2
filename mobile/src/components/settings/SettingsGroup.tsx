import { Children, type ReactElement, type ReactNode } from 'react';

import { useIsLargeText } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Card, Divider, SectionTitle } from '../ui/Card';

interface SettingsGroupProps {
  title?: string;
  /** An explanation under the card. */
  footer?: string;
  /** One row each. */
  children: ReactNode;
}

export function SettingsGroup({ title, footer, children }: SettingsGroupProps): ReactElement {
  const dividerClass = useIsLargeText() ? 'ml-0' : 'ml-8';
  return (
    <>
      {title !== undefined && <SectionTitle title={title} />}
      <Card className={`px-4 ${title === undefined ? 'mt-4' : ''}`}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider className={dividerClass} />}
            {row}
          </>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary" className="px-1 pt-2">
          {footer}
        </AppText>
      )}
    </>
  );
}
