import { useTranslation } from 'react-i18next';

import { ChipFilter } from '@/components/ChipFilter';
import { TOPICS, type Topic } from '@/domain/practice/questionBank';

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
    <ChipFilter
      label={t('questionBank.topic')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
