import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { useAuthUser } from '@/hooks/useAccountSession';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/records/selectors';
import { LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { SyncBadge } from './SyncBadge';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAuthUser();
  const displayName = useAppSelector((state) => selectUser(state)?.displayName);
  const name = displayName || email.replace(/@.*/, '');

  return (
    <View style={styles.header}>
      <ScalePressable
        aria-label={t('home.openProfile', { name })}
        onPress={() => navigation.navigate('Profile')}
        style={styles.profile}
      >
        <Icon name="account-circle-outline" color="onSurface" size={26} />
        <AppText
          variant="titleLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
      </ScalePressable>
      <SyncBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  profile: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1 },
});
