import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { LIMITED_FONT_SCALE, radii, spacing, useAppTheme } from '@/theme';

const MARKER_SIZE = 32;

const RESULTS = {
  correct: {
    icon: 'check-bold',
    accent: 'success',
    onAccent: 'onSuccess',
    background: 'successContainer',
    labelKey: 'practiceSession.correctOption',
  },
  wrong: {
    icon: 'close-thick',
    accent: 'error',
    onAccent: 'onError',
    background: 'errorContainer',
    labelKey: 'practiceSession.wrongOption',
  },
} as const;

interface OptionButtonProps {
  letter: string;
  text: string;
  isCorrect: boolean;
  isChosen: boolean;
  /** True once the question is answered. */
  isRevealed: boolean;
  onPress: () => void;
}

function getResult({ isCorrect, isChosen, isRevealed }: OptionButtonProps) {
  if (!isRevealed) return null;
  if (isCorrect) return RESULTS.correct;
  return isChosen ? RESULTS.wrong : null;
}

/** Does not use `ScalePressable`, which dims when disabled: a revealed option must stay legible. */
export function OptionButton(props: OptionButtonProps) {
  const { letter, text, isChosen, isRevealed, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const result = getResult(props);

  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={result ? t(result.labelKey, { option: text }) : text}
      disabled={isRevealed}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        { borderColor: colors[result?.accent ?? 'outlineVariant'] },
        pressed && { backgroundColor: colors.primaryContainer },
        result && { backgroundColor: colors[result.background] },
      ]}
    >
      {result ? (
        <IconCircle
          name={result.icon}
          size={MARKER_SIZE}
          color={result.onAccent}
          backgroundColor={result.accent}
        />
      ) : (
        <View style={[styles.letter, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="labelMedium" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {letter}
          </AppText>
        </View>
      )}
      <AppText variant="bodyLarge" style={styles.text}>
        {text}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  letter: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
