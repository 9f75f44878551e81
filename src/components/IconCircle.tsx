import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type ColorRole } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  backgroundColor?: ColorRole;
}

export function IconCircle({
  name,
  size = 40,
  color = 'primary',
  backgroundColor = 'primaryContainer',
}: IconCircleProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon name={name} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
