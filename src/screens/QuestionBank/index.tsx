import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerRow } from '@/components/AnswerRow';
import { Button } from '@/components/Button';
import { PracticeDisclaimer } from '@/components/PracticeDisclaimer';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionedList } from '@/components/SectionedList';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { TOPICS, type Topic } from '@/domain/practice/questionBank';
import { searchQuestions } from '@/domain/practice/searchQuestions';
import { useQuestions } from '@/hooks/useQuestions';
import { spacing } from '@/theme';

import { TopicFilter } from './TopicFilter';

export function QuestionBankScreen() {
  const { t } = useTranslation();
  const questions = useQuestions();
  const [query, setQuery] = useState('');
  const [selectedTopic, setSelectedTopic] = useState<Topic | null>(null);

  const sections = useMemo(() => {
    const matches = searchQuestions(questions, query);
    const topics = selectedTopic ? [selectedTopic] : TOPICS;
    return topics
      .map((key) => ({ key, rows: matches.filter(({ topic }) => topic === key) }))
      .filter(({ rows }) => rows.length > 0);
  }, [questions, query, selectedTopic]);

  function clearFilters() {
    setQuery('');
    setSelectedTopic(null);
  }

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('questionBank.title')} />}>
      <View style={styles.search}>
        <SearchField label={t('questionBank.search')} value={query} onChangeText={setQuery} />
      </View>
      <TopicFilter value={selectedTopic} onChange={setSelectedTopic} />
      <SectionedList
        // A new filter starts at the top of its matches.
        key={`${selectedTopic}:${query}`}
        sections={sections}
        getHeader={({ key, rows }) => ({
          title: t(`practice.topics.${key}`),
          detail: t('questionBank.questionCount', { count: rows.length }),
        })}
        getRowKey={({ id }) => String(id)}
        renderRow={(question) => <AnswerRow question={question} />}
        footer={
          sections.length > 0 ? (
            <PracticeDisclaimer />
          ) : (
            <StateMessage
              icon="text-search"
              title={t('questionBank.noMatchTitle')}
              message={t('questionBank.noMatchMessage')}
            >
              <Button variant="tonal" label={t('questionBank.showAll')} onPress={clearFilters} />
            </StateMessage>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });
