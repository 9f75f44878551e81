import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { RowGroupItem } from './RowGroup';
import { FLOATING_BUTTON_CLEARANCE } from './Screen';
import { SectionHeader } from './SectionHeader';

export interface ListSection<Row> {
  key: string;
  rows: readonly Row[];
}

type ListItem<Section, Row> =
  | { type: 'header'; section: Section }
  | { type: 'row'; section: Section; row: Row; rowIndex: number };

interface SectionedListProps<Section extends ListSection<unknown>> {
  sections: readonly Section[];
  /** Called for visible sections only. Null shows no header. */
  getHeader: (section: Section) => { title: string; detail?: string } | null;
  getRowKey: (row: Section['rows'][number]) => string;
  renderRow: (row: Section['rows'][number], section: Section) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

/** A virtualized list of rounded row groups, each under its title. */
export function SectionedList<Section extends ListSection<unknown>>({
  sections,
  getHeader,
  getRowKey,
  renderRow,
  header,
  footer,
}: SectionedListProps<Section>) {
  type Item = ListItem<Section, Section['rows'][number]>;

  const items = useMemo(
    () =>
      sections.flatMap((section): Item[] => [
        { type: 'header', section },
        ...section.rows.map((row, rowIndex): Item => ({ type: 'row', section, row, rowIndex })),
      ]),
    [sections],
  );

  function renderItem({ item }: { item: Item }) {
    if (item.type === 'header') {
      const headerProps = getHeader(item.section);
      return <View style={styles.header}>{headerProps && <SectionHeader {...headerProps} />}</View>;
    }
    const { section, row, rowIndex } = item;
    return (
      <RowGroupItem isFirst={rowIndex === 0} isLast={rowIndex === section.rows.length - 1}>
        {renderRow(row, section)}
      </RowGroupItem>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.section.key + (item.type === 'row' ? getRowKey(item.row) : '')}
      getItemType={(item) => item.type}
      // A row added at the top must appear, not stay above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingVertical: spacing.sm },
  footer: { paddingTop: spacing.lg },
});
