import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getPercentCorrect, type Score } from '@/domain/practice/scores';
import type { PracticeSession } from '@/domain/records/practiceSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { LIMITED_FONT_SCALE, radii, spacing, useAppTheme } from '@/theme';

export function ScoreCard({ session, score }: { session: PracticeSession; score: Score }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  const total = session.questionIds.length;
  const scoreLabel = t('practice.scoreLabel', score);
  useAnnouncement(scoreLabel);

  return (
    <Card accessible style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="titleMedium" color="onPrimaryContainer" isCentered>
        {t(`practice.modes.${session.mode}`)}
      </AppText>
      <AppText variant="bodySmall" color="onPrimaryContainer" isCentered>
        {formatDate(session.startedAt)}
      </AppText>
      <AppText
        variant="displayLarge"
        color="onPrimaryContainer"
        isCentered
        aria-label={scoreLabel}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t('practice.score', score)}
      </AppText>
      <AppText variant="titleMedium" color="onPrimaryContainer" isCentered>
        {t('practiceSession.percentCorrect', { percent: getPercentCorrect(score) })}
      </AppText>
      {score.answered < total && (
        <AppText variant="bodySmall" color="onPrimaryContainer" isCentered>
          {t('practiceSession.endedEarly', { count: score.answered, total })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.xl, borderRadius: radii.large },
});
