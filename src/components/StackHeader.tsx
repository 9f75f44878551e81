import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, spacing, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Shows a close icon instead of the back arrow. */
  isModal?: boolean;
  /** Defaults to going back. */
  onBack?: () => void;
  color?: ColorRole;
}

export function StackHeader({ title, actions, isModal = false, onBack, color }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? t('common.close') : t('common.back')}
        color={color}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText
        role="heading"
        variant="titleLarge"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
