import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getOptionText, type Question } from '@/domain/practice/questionBank';
import type { Answer } from '@/domain/practice/scores';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { LIMITED_FONT_SCALE, spacing } from '@/theme';

import { Feedback } from './Feedback';
import { OptionButton } from './OptionButton';

const OPTION_LETTERS = 'ABCD';

/** At 200% text, keeps the prompt just larger than the options. */
const PROMPT_FONT_SCALE = 1.5;

interface QuestionBodyProps {
  question: Question;
  /** Indexes into `question.options`, in display order. */
  optionOrder: number[];
  /** Undefined until the user chooses. */
  answer: Answer | undefined;
  onChoose: (optionIndex: number) => void;
}

export function QuestionBody({ question, optionOrder, answer, onChoose }: QuestionBodyProps) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const [feedbackTop, setFeedbackTop] = useState<number | null>(null);

  // The scroll view clamps the offset, so short feedback stops at the bottom edge and feedback
  // taller than the viewport starts at the top edge.
  useEffect(() => {
    if (feedbackTop === null) return;
    scrollViewRef.current?.scrollTo({ y: feedbackTop, animated: !isMotionReduced });
  }, [feedbackTop, isMotionReduced]);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        <AppText variant="titleSmall" color="primary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t(`practice.topics.${question.topic}`)}
        </AppText>
        <AppText role="heading" variant="headlineSmall" maxFontSizeMultiplier={PROMPT_FONT_SCALE}>
          {question.prompt}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={question.prompt} style={styles.options}>
        {optionOrder.map((optionIndex, displayIndex) => (
          <OptionButton
            key={optionIndex}
            letter={OPTION_LETTERS.charAt(displayIndex)}
            text={getOptionText(question, optionIndex)}
            isCorrect={optionIndex === question.correctIndex}
            isChosen={optionIndex === answer?.chosenIndex}
            isRevealed={answer !== undefined}
            onPress={() => onChoose(optionIndex)}
          />
        ))}
      </View>
      {answer && (
        <Feedback
          answer={answer}
          onLayout={(event) => setFeedbackTop(event.nativeEvent.layout.y)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
  options: { gap: spacing.sm },
});
