import { StyleSheet, View } from 'react-native';

import { FLAG_WIDTH } from './Flag';
import { Icon, type IconName } from './Icon';

/** A row's leading icon that aligns its text with the flag rows in the same group. */
export function FlagWidthIcon({ name }: { name: IconName }) {
  return (
    <View style={styles.container}>
      <Icon name={name} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: FLAG_WIDTH, alignItems: 'center' } });
