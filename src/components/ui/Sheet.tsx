import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetStore } from '@/hooks/useAppContainer';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { colors, MAX_SCREEN_WIDTH, radii, SCREEN_MARGIN } from '@/theme';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
/** The default spring settles long after the sheet has left, while the backdrop still takes taps. */
const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

function renderBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
    />
  );
}

// The default background and handle are announced as adjustable controls that do nothing.
function renderBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function renderHandle(): ReactElement {
  return <View style={styles.handle} />;
}

interface Props {
  isVisible: boolean;
  title: string;
  closeLabel?: string;
  /** Fills the screen, and leaves scrolling to a list in `children`. Otherwise it fits them. */
  isFullHeight?: boolean;
  /** Called for the close button, the backdrop, a downward swipe and Android's Back. */
  onClose: () => void;
  /** Rendered in a portal, so contexts that a screen provides are not available. */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  closeLabel = 'Done',
  isFullHeight = false,
  onClose,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Calling dismiss() on a modal that is not presented makes it ignore the next present().
  const isPresentedRef = useRef(false);
  const registerSheet = useSheetStore((state) => state.registerSheet);

  useHardwareBack(isVisible, onClose);
  useEffect(() => (isVisible ? registerSheet() : undefined), [isVisible, registerSheet]);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) return;
    isPresentedRef.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isVisible]);

  // present() mounts the sheet a frame later, and a dismiss() in between is lost.
  function handleChange(snapIndex: number): void {
    if (snapIndex >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <TextButton label={closeLabel} onPress={onClose} />
    </View>
  );
  const paddingBottom = Math.max(insets.bottom, SCREEN_MARGIN);
  const content = (
    <View
      role="dialog"
      aria-label={title}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.content, isFullHeight ? styles.fullHeight : { paddingBottom }]}>
      {header}
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + SCREEN_MARGIN}
      backdropComponent={renderBackdrop}
      backgroundComponent={renderBackground}
      handleComponent={renderHandle}
      animationConfigs={ANIMATION_CONFIG}
      onChange={handleChange}
      onDismiss={handleDismiss}>
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  content: {
    width: '100%',
    maxWidth: MAX_SCREEN_WIDTH,
    alignSelf: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
