import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';

/** One line of chips above a list, which scrolls sideways from screen edge to screen edge. */
export function ChipFilter<Value>(groupProps: ChipGroupProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...groupProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
