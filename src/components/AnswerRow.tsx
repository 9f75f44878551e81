import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOptionText, type Question } from '@/domain/practice/questionBank';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AnswerRowProps {
  question: Question;
  /** The index of the wrong option that the user chose. */
  wrongIndex?: number;
}

/** A practice question with its answer and explanation. */
export function AnswerRow({ question, wrongIndex }: AnswerRowProps) {
  const { t } = useTranslation();
  const correctOption = getOptionText(question, question.correctIndex);

  return (
    <View accessible style={styles.row}>
      <AppText variant="titleMedium">{question.prompt}</AppText>
      {wrongIndex !== undefined && (
        <View style={styles.option}>
          <Icon name="close-circle" color="error" />
          <AppText color="error" style={styles.optionText}>
            {t('questionBank.chosenAnswer', { option: getOptionText(question, wrongIndex) })}
          </AppText>
        </View>
      )}
      <View style={styles.option}>
        <Icon name="check-circle" color="success" />
        <AppText
          variant="labelLarge"
          color="success"
          aria-label={t('questionBank.correctAnswer', { option: correctOption })}
          style={styles.optionText}
        >
          {correctOption}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{question.explanation}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  optionText: { flex: 1 },
});
