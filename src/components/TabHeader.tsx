import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, spacing } from '@/theme';

import { AppText } from './AppText';

export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="headlineLarge"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
