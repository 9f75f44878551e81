import * as flags from 'country-flag-icons/string/3x2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { Icon } from './Icon';

export const FLAG_WIDTH = 36;

const FLAG_BY_CODE: Record<string, string | undefined> = flags;

export const Flag = memo(function Flag({ countryCode }: { countryCode: string }) {
  const { colors } = useAppTheme();
  const xml = FLAG_BY_CODE[countryCode];
  return (
    <View aria-hidden style={[styles.flag, { borderColor: colors.outlineVariant }]}>
      {xml ? <SvgXml xml={xml} width={FLAG_WIDTH} height={24} /> : <Icon name="earth" size={18} />}
    </View>
  );
});

const styles = StyleSheet.create({
  flag: {
    width: FLAG_WIDTH,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 5,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
