import { Camera, CameraView } from 'expo-camera';

export const camera = {
  CameraView,
  checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
