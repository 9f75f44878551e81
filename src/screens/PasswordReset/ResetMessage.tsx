import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { spacing } from '@/theme';

interface ResetMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

export function ResetMessage({ icon, title, message }: ResetMessageProps) {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} size={88} color="onGradient" backgroundColor="gradientScrim" />
      <AppText role="heading" variant="headlineSmall" color="onGradient" isCentered>
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onGradient" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
