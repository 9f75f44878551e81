import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import type { ScannedDocument } from '@/domain/records/scannedDocument';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { DocumentCard } from './DocumentCard';

interface DocumentGridProps {
  documents: ScannedDocument[];
  onClearFilters: () => void;
}

export function DocumentGrid({ documents, onClearFilters }: DocumentGridProps) {
  const { t } = useTranslation();
  return (
    <FlashList
      data={documents}
      numColumns={useIsLargeText() ? 1 : 2}
      renderItem={({ item }) => <DocumentCard document={item} />}
      keyExtractor={({ id }) => id}
      // A new document must appear at the top, not stay above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <StateMessage
          icon="file-search-outline"
          title={t('documents.noMatchTitle')}
          message={t('documents.noMatchMessage')}
        >
          <Button variant="text" label={t('documents.showAll')} onPress={onClearFilters} />
        </StateMessage>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
