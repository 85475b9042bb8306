import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { boxShadows, colors, radii, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface Props {
  icon?: LucideIcon;
  /** `danger` also styles the confirm button as destructive. */
  tone?: Tone;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Called for the cancel button and for Android's Back. */
  onCancel: () => void;
  /** Called once the dialog's window exists. Android opens no keyboard for an earlier focus. */
  onShow?: () => void;
  /** Fields between the message and the buttons. */
  children?: ReactNode;
}

/** A modal confirmation or short form. It is visible while it is mounted. */
export function Dialog({
  icon,
  tone = 'info',
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  onShow,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={onShow}
      onRequestClose={onCancel}>
      <BlurView intensity={24} tint="dark" style={StyleSheet.absoluteFill} />
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardAvoider}>
          <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <View collapsable={false} style={styles.dialog} onAccessibilityEscape={onCancel}>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {icon && (
                  <View style={styles.icon}>
                    <IconTile icon={icon} tone={tone} size="large" />
                  </View>
                )}
                <AppText role="heading" variant="title" align="center">
                  {title}
                </AppText>
                {message !== undefined && (
                  <AppText color="secondaryText" align="center">
                    {message}
                  </AppText>
                )}
                {children}
              </ScrollView>
              <View style={styles.buttons}>
                <Button
                  variant="secondary"
                  label={cancelLabel}
                  onPress={onCancel}
                  style={styles.button}
                />
                <Button
                  variant={tone === 'danger' ? 'danger' : 'primary'}
                  label={confirmLabel}
                  disabled={isConfirmDisabled}
                  onPress={onConfirm}
                  style={styles.button}
                />
              </View>
            </View>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  keyboardAvoider: { flex: 1 },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: boxShadows.overlay,
  },
  content: { gap: 12, padding: 20, paddingBottom: 12 },
  icon: { alignItems: 'center', paddingVertical: 4 },
  buttons: { flexDirection: 'row', gap: 10, padding: 20, paddingTop: 8 },
  button: { flex: 1 },
});
