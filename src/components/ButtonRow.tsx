import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';

/** Buttons side by side, or stacked when their labels don't fit. The last is the main one. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          variant={index === buttons.length - 1 ? 'filled' : 'tonal'}
          {...button}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
