import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { ScalePressable } from './ScalePressable';
import { TAB_ROLE } from './tabRole';

export function SegmentedControl<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.label}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <AppText
                variant={isSelected ? 'labelLarge' : 'bodyLarge'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                isCentered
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
  track: { flexDirection: 'row', borderRadius: radii.pill },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  // Without `overflow`, Android flattens the unselected view and later draws it with square corners.
  segment: { flexGrow: 1, overflow: 'hidden', justifyContent: 'center', borderRadius: radii.pill },
});
