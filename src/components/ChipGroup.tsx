import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { ScalePressable } from './ScalePressable';

export interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Read by screen readers. */
  label: string;
}

/** Chips that wrap, or stay on one line inside a horizontal scroll view. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                isSelected ? selectedStyle : { borderColor: colors.outlineVariant },
              ]}
            >
              <AppText
                variant="labelMedium"
                color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
