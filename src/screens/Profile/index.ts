export { ProfileScreen } from './ProfileScreen';
export { ProfileSetupScreen } from './ProfileSetupScreen';
