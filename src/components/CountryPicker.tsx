import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountryName, searchDestinations } from '@/domain/countries';
import { useAppSelector } from '@/store/hooks';
import { selectRecentDestinations } from '@/store/trips/selectors';
import { spacing } from '@/theme';

import { Flag } from './Flag';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { SectionedList, type ListSection } from './SectionedList';
import { StackHeader } from './StackHeader';
import { StateMessage } from './StateMessage';

interface CountryPickerProps {
  selectedCode: string;
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

export function CountryPicker({ selectedCode, onSelect, onClose }: CountryPickerProps) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [query, setQuery] = useState('');
  const recentCodes = useAppSelector(selectRecentDestinations);

  const sections = useMemo((): (ListSection<string> & { title: string | null })[] => {
    const matches = searchDestinations(query, language);
    if (query !== '') return [{ key: 'matches', title: null, rows: matches }];
    return [
      { key: 'recent', title: t('trips.recentCountries'), rows: recentCodes },
      { key: 'all', title: t('trips.allCountries'), rows: matches },
    ];
  }, [query, language, recentCodes, t]);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader isModal title={t('trips.destination')} onBack={onClose} />}
    >
      <View style={styles.search}>
        <SearchField label={t('trips.searchCountries')} value={query} onChangeText={setQuery} />
      </View>
      <SectionedList
        // A new query starts at the top of its matches.
        key={query}
        sections={sections}
        getHeader={({ title }) => (title === null ? null : { title })}
        getRowKey={(code) => code}
        renderRow={(code) => (
          <ListRow
            leading={<Flag countryCode={code} />}
            title={getCountryName(code, language)}
            trailing={code === selectedCode && <Icon name="check" color="primary" />}
            onPress={() => onSelect(code)}
          />
        )}
        footer={
          sections[0]?.rows.length === 0 ? (
            <StateMessage
              icon="earth"
              title={t('trips.noCountryTitle')}
              message={t('trips.noCountryMessage')}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });
