import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { LIMITED_FONT_SCALE, radii, spacing } from '@/theme';

import { AppText } from './AppText';

interface AppDialogProps {
  isVisible: boolean;
  title: string;
  children: ReactNode;
  buttons: ReactNode;
  onDismiss: () => void;
}

/** Paper renders `children` in a portal: they can't read the store or the navigator. */
export function AppDialog({ isVisible, title, children, buttons, onDismiss }: AppDialogProps) {
  if (!isVisible) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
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
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.large },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
});
