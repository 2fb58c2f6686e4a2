import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ChipScrollerProps {
  role: 'radiogroup' | 'toolbar';
  /** The accessible name of the group. */
  label: string;
  /** Opens on the last chips when the line is wider than the screen. */
  startsAtEnd?: boolean;
  children: ReactNode;
}

/** A line of chips that spans the screen's full width, and has its own side margins. */
export function ChipScroller({
  role,
  label,
  startsAtEnd = false,
  children,
}: ChipScrollerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => startsAtEnd && scrollRef.current?.scrollToEnd({ animated: false })}
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      // The negative margin cancels the padding that keeps the chips' shadows from being clipped.
      className="-my-2 shrink-0 grow-0"
      contentContainerClassName="grow gap-1.5 px-4 py-2"
    >
      {children}
    </ScrollView>
  );
}
