import { Camera, CameraView } from 'expo-camera';
import type * as Phone from './permissions';

export const askForCamera: typeof Phone.askForCamera = async () => {
  if ((await Camera.requestCameraPermissionsAsync()).granted) return 'granted';
  return (await CameraView.isAvailableAsync()) ? 'denied' : 'unavailable';
};

export const cameraAllowed: typeof Phone.cameraAllowed = async () => (await Camera.getCameraPermissionsAsync()).granted;

export const libraryBlocked: typeof Phone.libraryBlocked = async () => false;

/** A page cannot open the browser's settings. */
export const openSystemSettings: typeof Phone.openSystemSettings = undefined;
