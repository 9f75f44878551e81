import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, useAppTheme, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { background: 'surfaceVariant', accent: 'primary', icon: 'information-outline' },
  success: { background: 'successContainer', accent: 'success', icon: 'check-circle-outline' },
  warning: { background: 'warningContainer', accent: 'warning', icon: 'alert-outline' },
  error: { background: 'errorContainer', accent: 'error', icon: 'alert-circle-outline' },
} satisfies Record<string, { background: ColorRole; accent: ColorRole; icon: IconName }>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  actions?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>[];
}

/** An inline message. Screen readers announce the error tone when it appears. */
export function Notice({ message, title, tone = 'info', icon, actions = [] }: NoticeProps) {
  const { colors } = useAppTheme();
  const { background, accent, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.body}>
        <Icon name={icon ?? toneIcon} color={accent} />
        <View style={styles.texts}>
          {title !== undefined && <AppText variant="titleMedium">{title}</AppText>}
          <AppText>{message}</AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.card },
  body: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  action: { flexShrink: 1 },
});
