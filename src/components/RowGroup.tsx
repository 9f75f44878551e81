import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radii, spacing, useAppTheme } from '@/theme';

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a rounded group. Virtualized lists use it directly. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surfaceVariant },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

/** A rounded, filled group of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { marginHorizontal: spacing.lg },
});
