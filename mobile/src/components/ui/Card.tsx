import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from './AppText';

export function Card({ className = '', ...viewProps }: ViewProps): ReactElement {
  return <View className={`rounded-card bg-surface ${className}`} {...viewProps} />;
}

export function Divider({ className = '' }: { className?: string }): ReactElement {
  return <View className={`h-px bg-border ${className}`} />;
}

/** The heading above a card or a group of cards. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      className="px-1 pb-2 pt-4"
    >
      {title}
    </AppText>
  );
}
