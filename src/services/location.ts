import * as Location from 'expo-location';

export interface LocationFix {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
}

export interface LocationProvider {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<boolean>;
  /** Rejects when location is switched off. It has no timeout of its own. */
  getCurrentFix(): Promise<LocationFix>;
}

export const deviceLocation: LocationProvider = {
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted;
  },

  async getCurrentFix() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    // iOS reports an unknown accuracy as a negative number.
    const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
    return { latitude: coords.latitude, longitude: coords.longitude, accuracyM };
  },
};
