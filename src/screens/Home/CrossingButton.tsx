import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { useCrossingHandler } from '@/hooks/useCrossingHandler';
import { useAppSelector } from '@/store/hooks';
import { selectNextDirection } from '@/store/trips/selectors';
import { LIMITED_FONT_SCALE, radii, spacing, useAppTheme } from '@/theme';

const STYLE_BY_DIRECTION = {
  EXIT_CANADA: { background: 'primary', content: 'onPrimary', icon: 'arrow-top-right' },
  ENTER_CANADA: { background: 'tertiary', content: 'onTertiary', icon: 'home-import-outline' },
} as const;

export function CrossingButton() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const recordCrossing = useCrossingHandler();
  const direction = useAppSelector(selectNextDirection);
  const { background, content, icon } = STYLE_BY_DIRECTION[direction];

  return (
    <ScalePressable
      accessibilityHint={t(`tap.buttonHint.${direction}`)}
      onPress={() => recordCrossing(direction)}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={content} size={28} />
      <AppText
        variant="headlineSmall"
        color={content}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {t(`tap.button.${direction}`)}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
