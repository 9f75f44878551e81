import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMITED_FONT_SCALE, radii, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';

interface AppDialogProps {
  isVisible: boolean;
  title: string;
  children: ReactNode;
  buttons: ReactNode;
  onDismiss: () => void;
}

/** Unlike Paper's dialog, a native modal keeps screen readers off the screen behind it. */
export function AppDialog({ isVisible, title, children, buttons, onDismiss }: AppDialogProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <Pressable
        aria-hidden
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText
              role="heading"
              variant="headlineSmall"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.xl, pointerEvents: 'box-none' },
  dialog: { flexShrink: 1, paddingTop: spacing.xl, borderRadius: radii.large },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
});
