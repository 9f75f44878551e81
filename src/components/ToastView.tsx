import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurrentToastContext, useToast } from '@/hooks/useToast';
import {
  CONTROL_HEIGHT,
  LIMITED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useAppTheme,
} from '@/theme';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

export function ToastView() {
  const { colors } = useAppTheme();
  const toast = use(CurrentToastContext);
  const showToast = useToast();
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <AppText
        color="inverseOnSurface"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <ScalePressable
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText
            variant="labelLarge"
            color="inversePrimary"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderRadius: radii.large,
  },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  action: {
    maxWidth: '45%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
