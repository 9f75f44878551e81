import { Platform, type Role } from 'react-native';

/** iOS has no accessibility trait for `tab`, so VoiceOver would not announce a control. */
export const TAB_ROLE: Role = Platform.select({ ios: 'button', default: 'tab' });
