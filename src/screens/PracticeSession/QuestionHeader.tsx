import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import type { Score } from '@/domain/practice/scores';
import { LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

interface QuestionHeaderProps {
  title: string;
  score: Score;
  questionCount: number;
}

export function QuestionHeader({ title, score, questionCount }: QuestionHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        <AppText
          role="heading"
          variant="titleMedium"
          isCentered
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.score, { backgroundColor: colors.surfaceVariant }]}>
          <AppText
            variant="labelMedium"
            color="onSurfaceVariant"
            isCentered
            aria-label={t('practice.scoreLabel', score)}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t('practice.score', score)}
          </AppText>
        </View>
      </View>
      <ProgressBar progress={score.answered / questionCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, marginLeft: -spacing.md },
  title: { flex: 1, paddingLeft: spacing.md },
  score: {
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
