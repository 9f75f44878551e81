import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { deviceFiles } from './files';

export interface Scanner {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the URIs of the cropped pages, or to none if the user cancels. */
  scanPages(): Promise<string[]>;
  /** Removes the images of every scan, including those that a killed process left. */
  removeImages(): void;
}

const getImageDirectoryUri = () => Paths.join(Paths.cache, 'scans');

/** iOS writes the images to the documents directory, which is backed up and never purged. */
async function moveToImageDirectory(sourceUri: string): Promise<string> {
  const targetUri = Paths.join(getImageDirectoryUri(), `${randomUUID()}.jpg`);
  await deviceFiles.move(sourceUri, targetUri);
  return targetUri;
}

export const deviceScanner: Scanner = {
  async requestPermission() {
    // Android's scanner runs in Google Play services, under that app's camera permission.
    if (Platform.OS === 'android') return true;
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },

  async scanPages() {
    const { scannedImages = [] } = await DocumentScanner.scanDocument();
    return Promise.all(scannedImages.map(moveToImageDirectory));
  },

  removeImages: () => deviceFiles.removeDirectory(getImageDirectoryUri()),
};
