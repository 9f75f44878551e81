import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface StateMessageProps {
  /** Without an icon, a spinner is shown. */
  icon?: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills the free space with an empty, loading, offline, error or denied state. */
export function StateMessage({ icon, title, message, children }: StateMessageProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? (
          <IconCircle name={icon} size={88} />
        ) : (
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        )}
      </View>
      <AppText role="heading" variant="titleLarge" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  picture: { marginBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.md, minWidth: 180, maxWidth: '100%' },
});
