import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ChipScrollerProps {
  role: 'radiogroup' | 'toolbar';
  /** The accessible name of the group. */
  label: string;
  /** Opens on the last chips when the line is wider than the screen. */
  startsAtEnd?: boolean;
  /** Leaves room for the chips' shadows, which the scroll view would clip. */
  isFloating: boolean;
  children: ReactNode;
}

/** A line of chips that spans the screen's full width, and has its own side margins. */
export function ChipScroller({
  role,
  label,
  startsAtEnd = false,
  isFloating,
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
      className={`shrink-0 grow-0 ${isFloating ? '-my-2' : ''}`}
      contentContainerClassName={`grow gap-1.5 px-4 ${isFloating ? 'py-2' : ''}`}
    >
      {children}
    </ScrollView>
  );
}
