import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { TAB_ROLE } from '@/components/tabRole';
import { spacing, useAppTheme } from '@/theme';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-variant',
  Trips: 'map-marker-path',
  Simulator: 'chart-timeline-variant',
  Documents: 'file-document-multiple',
  More: 'dots-horizontal',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <ScalePressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon name={TAB_ICONS[name]} color={color} size={24} />
            </View>
            <AppText
              variant="labelSmall"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: 6 },
  label: { fontSize: 11 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 16,
  },
});
