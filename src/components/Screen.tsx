import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { useServices } from '@/hooks/useServices';
import { CONTROL_HEIGHT, FLOATING_SHADOW, spacing, useAppTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { GradientBackground } from './GradientBackground';
import { ToastView } from './ToastView';

/** The bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = CONTROL_HEIGHT + 2 * spacing.xl;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. A toast never covers it. */
  footer?: ReactNode;
  floatingButton?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>;
  /** False when `children` scroll by themselves, as a list does. They then get no padding. */
  isScrollable?: boolean;
  hasGradient?: boolean;
}

/** Owns the safe area, keyboard, scrolling and toast of a screen. */
export function Screen({
  children,
  header,
  footer,
  floatingButton,
  isScrollable = true,
  hasGradient = false,
}: ScreenProps) {
  const { colors } = useAppTheme();
  const { appShell } = useServices();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const scrollProps = useScrollToFocusedInput();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  // The splash screen holds until a screen is mounted, whichever screen comes first.
  useEffect(() => appShell.hideSplashScreen(), [appShell]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {hasGradient && <GradientBackground style={StyleSheet.absoluteFill} />}
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, floatingButton && styles.buttonClearance]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!hasGradient && (
            <LinearGradient
              colors={[`${colors.background}00`, colors.background]}
              style={styles.fade}
            />
          )}
          <View style={styles.overlay}>
            <ToastView />
            {floatingButton && <Button {...floatingButton} style={styles.floatingButton} />}
          </View>
        </View>
        {footer && <View style={[styles.footer, isAboveTabBar && styles.tabFooter]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  buttonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  floatingButton: { boxShadow: FLOATING_SHADOW },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabFooter: { paddingBottom: 0 },
});
