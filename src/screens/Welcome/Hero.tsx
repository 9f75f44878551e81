import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { LIMITED_FONT_SCALE, spacing } from '@/theme';

export function Hero() {
  const { t } = useTranslation();
  const isCompact = useIsShortScreen();
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <Logo size={isCompact ? 48 : 96} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isCompact ? 'headlineMedium' : 'headlineLarge'}
          color="onGradient"
          isCentered
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {t('common.appName')}
        </AppText>
        <AppText variant={isCompact ? 'bodyMedium' : 'bodyLarge'} color="onGradient" isCentered>
          {t('account.welcome.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  compactHero: { gap: spacing.sm, paddingVertical: spacing.xs },
  texts: { gap: spacing.xs },
});
