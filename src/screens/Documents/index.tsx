import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StateMessage } from '@/components/StateMessage';
import { TabHeader } from '@/components/TabHeader';
import type { DocumentCategory } from '@/domain/documents/documentDetails';
import { filterDocuments } from '@/domain/documents/filterDocuments';
import { selectDocuments } from '@/store/documents/selectors';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { CategoryFilter } from './CategoryFilter';
import { DocumentGrid } from './DocumentGrid';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documents = useAppSelector(selectDocuments);
  const [category, setCategory] = useState<DocumentCategory | null>(null);
  // Null while the search field is hidden.
  const [query, setQuery] = useState<string | null>(null);
  const hasDocuments = documents.length > 0;
  const isSearching = query !== null;

  function clearFilters() {
    setCategory(null);
    setQuery(null);
  }

  function startScan() {
    // A filter could hide the new document.
    clearFilters();
    navigation.navigate('ScanReview');
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? 'close' : 'magnify'}
      label={t(isSearching ? 'documents.closeSearch' : 'documents.search')}
      onPress={() => setQuery(isSearching ? null : '')}
    />
  );

  return (
    <Screen
      isScrollable={!hasDocuments}
      header={<TabHeader title={t('tabs.Documents')} actions={hasDocuments && searchButton} />}
      floatingButton={{ icon: 'line-scan', label: t('documents.scan'), onPress: startScan }}
    >
      {hasDocuments ? (
        <>
          {isSearching && (
            <View style={styles.search}>
              <SearchField
                label={t('documents.search')}
                value={query}
                onChangeText={setQuery}
                autoFocus
              />
            </View>
          )}
          <CategoryFilter value={category} onChange={setCategory} />
          <DocumentGrid
            documents={filterDocuments(documents, category, query ?? '')}
            onClearFilters={clearFilters}
          />
        </>
      ) : (
        <StateMessage
          icon="file-document-multiple-outline"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
