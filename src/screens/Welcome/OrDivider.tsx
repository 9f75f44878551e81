import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing, useAppTheme } from '@/theme';

export function OrDivider() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.gradientTrack }];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <AppText color="onGradient">{t('account.welcome.or')}</AppText>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1 },
});
