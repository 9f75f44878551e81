import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { getTopicScores, type Answer } from '@/domain/practice/scores';
import { spacing } from '@/theme';

export function TopicBreakdown({ answers }: { answers: Answer[] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {getTopicScores(answers).map(({ topic, score }) => {
        const topicName = t(`practice.topics.${topic}`);
        return (
          <View
            key={topic}
            accessible
            aria-label={`${topicName}, ${t('practice.scoreLabel', score)}`}
            style={styles.topic}
          >
            <View style={styles.labels}>
              <AppText style={styles.name}>{topicName}</AppText>
              <AppText variant="labelMedium">{t('practice.score', score)}</AppText>
            </View>
            <ProgressBar progress={score.correct / score.answered} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  topic: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
