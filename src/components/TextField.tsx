import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CONTROL_HEIGHT, lightTheme, radii, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const BORDER_WIDTH = 1.5;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the input. */
  isLabelInline?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** An `IconButton`. On the gradient, its colour is `gradientButton`. */
  trailing?: ReactNode;
  isOnGradient?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelInline = false,
  hint,
  error,
  icon,
  trailing,
  isOnGradient = false,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  // The gradient is the same in both themes, so the fields on it are too.
  const { colors } = isOnGradient ? lightTheme : theme;
  const backgroundColor = isOnGradient ? colors.onGradient : colors.surfaceVariant;
  const restingBorderColor = isOnGradient ? backgroundColor : colors.outlineVariant;
  const validBorderColor = isFocused ? colors.primary : restingBorderColor;
  const textColor = isOnGradient ? 'onGradient' : 'onSurfaceVariant';

  return (
    <View style={styles.field}>
      {!isLabelInline && (
        <AppText variant="labelMedium" color={textColor} aria-hidden style={styles.caption}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          { backgroundColor, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} color={isOnGradient ? 'gradientButton' : 'onSurfaceVariant'} />}
        <TextInput
          aria-label={label}
          placeholder={isLabelInline ? label : undefined}
          placeholderTextColor={colors.onSurfaceVariant}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multilineInput,
            { color: colors.onSurface, fontFamily: theme.fonts.bodyLarge.fontFamily },
          ]}
        />
        {trailing}
      </View>
      {Boolean(error ?? hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant={error ? 'labelMedium' : 'bodySmall'}
          color={error && !isOnGradient ? 'error' : textColor}
          style={styles.caption}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.pill,
  },
  multilineBox: { paddingRight: spacing.lg, borderRadius: radii.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inputAfterIcon: { marginLeft: spacing.sm },
  multilineInput: {
    minHeight: 88,
    maxHeight: 200,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
});
