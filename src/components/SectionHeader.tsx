import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="titleSmall" color="primary" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flexShrink: 1 },
});
