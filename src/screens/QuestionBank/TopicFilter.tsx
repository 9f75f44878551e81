import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { TOPICS, type Topic } from '@/domain/practice/questionBank';
import { spacing } from '@/theme';

interface TopicFilterProps {
  /** Null selects every topic. */
  value: Topic | null;
  onChange: (topic: Topic | null) => void;
}

export function TopicFilter({ value, onChange }: TopicFilterProps) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('questionBank.allTopics') },
    ...TOPICS.map((topic) => ({ value: topic, label: t(`practice.topics.${topic}`) })),
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        label={t('questionBank.topic')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
