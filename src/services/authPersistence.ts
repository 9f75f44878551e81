import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Stores the Firebase tokens on the phone, so that a sign-in survives a restart. */
export const deviceAuthPersistence = getReactNativePersistence(AsyncStorage);
