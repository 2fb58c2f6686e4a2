import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SCREEN_MARGIN, useIsLargeText } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetProvider';

const HANDLE_HEIGHT = 24;
const FIELD_LABEL_HEIGHT = 40;
const ESTIMATED_CONTENT_HEIGHT = 320;

function DimmedBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, a drag, the backdrop, Android's back button and navigation. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /**
   * Rendered at the app's root, one update late: use `router`, not the hooks of the current screen,
   * and keep a text field's value in a child component or a store, or its caret will jump.
   */
  children: ReactNode;
}

/** A modal sheet as tall as its content, which scrolls when the screen is too short. */
export function Sheet({ isOpen, onClose, title, subtitle, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const maxHeight = useWindowDimensions().height - insets.top - SCREEN_MARGIN;
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const phaseRef = useRef<'hidden' | 'measuring' | 'shown' | 'dismissing'>('hidden');
  const [dismissalCount, setDismissalCount] = useState(0);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  // The library's dynamic sizing leaves a gap under the sheet on Android.
  const snapPoints = useMemo(
    () => [Math.min(contentHeight + HANDLE_HEIGHT, maxHeight)],
    [contentHeight, maxHeight],
  );

  useAndroidBack(isOpen, onClose);
  useSheetRegistration(isOpen);

  // A tapped push or a link can open another screen beneath the sheet.
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (isOpen && !isScreenFocused) onClose();
  }, [isOpen, isScreenFocused, onClose]);

  useEffect(() => {
    if (isOpen && phaseRef.current === 'hidden') {
      // A sheet presented in the frame in which another is dismissed never appears.
      const frame = requestAnimationFrame(() => {
        phaseRef.current = 'measuring';
        modalRef.current?.present();
      });
      return () => cancelAnimationFrame(frame);
    }
    if (!isOpen && (phaseRef.current === 'measuring' || phaseRef.current === 'shown')) {
      const isMeasuring = phaseRef.current === 'measuring';
      phaseRef.current = 'dismissing';
      Keyboard.dismiss();
      modalRef.current?.dismiss();
      // Without a layout the library has no position to animate to; a second call unmounts it.
      if (isMeasuring) modalRef.current?.dismiss();
    }
    return undefined;
  }, [isOpen, dismissalCount]);

  function handleMove(): void {
    if (phaseRef.current === 'measuring') phaseRef.current = 'shown';
  }

  function handleDismiss(): void {
    const isUserGesture = phaseRef.current === 'shown';
    phaseRef.current = 'hidden';
    if (isUserGesture) onClose();
    // Presents a sheet that was opened again while it was closing.
    else setDismissalCount((count) => count + 1);
  }

  // The keyboard shortens a tall sheet, which could leave the focused field out of view.
  function scrollToFocusedField(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - FIELD_LABEL_HEIGHT, animated: false }),
    );
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      topInset={insets.top}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={DimmedBackdrop}
      backgroundStyle={{
        backgroundColor: colors.surface,
        borderRadius: 0,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
      onAnimate={handleMove}
      onChange={handleMove}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedField}
      >
        <View
          ref={contentRef}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          onLayout={(event) => setContentHeight(Math.ceil(event.nativeEvent.layout.height))}
          className="px-4"
        >
          <View className="flex-row gap-2 pb-3">
            <View className="min-h-11 flex-1 justify-center">
              <AppText role="heading" variant={isLargeText ? 'label' : 'heading'}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="detail" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon={X} label={t('common.close')} variant="muted" onPress={onClose} />
          </View>
          {children}
          <View style={{ height: insets.bottom + SCREEN_MARGIN }} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
