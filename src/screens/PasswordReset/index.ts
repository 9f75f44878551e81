export { PasswordResetScreen } from './PasswordResetScreen';
