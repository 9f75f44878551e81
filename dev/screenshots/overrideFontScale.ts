import { Dimensions } from 'react-native';

/** react-native-web always reports a `fontScale` of 1, which would hide the large-text layouts. */
export function overrideFontScale(fontScale: number): void {
  const windowSize = { ...Dimensions.get('window'), fontScale };
  Dimensions.get = () => windowSize;
}
