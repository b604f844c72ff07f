import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createStore } from 'zustand/vanilla';
import { SAMPLE_LABELS } from '@dev/samples/sampleLabels';

export const CAMERA_FAULTS = ['none', 'cameraFails', 'recognizerFails', 'pickerCancelled'];
export const RECOGNITION_MS = 800;
const CACHE_DIRECTORY = 'cache/photos';

/**
 * The camera, picker and recognizer. A photo is a file that holds the name of the sample label
 * selected in `cameraStore`, and the recognizer returns that label's scripted text.
 */
export function createFakeCamera({ files, phone }) {
  const cameraStore = createStore(() => ({ labelName: 'clean', fault: 'none', isTorchOn: false }));
  const hasFault = (fault) => cameraStore.getState().fault === fault;
  const checkPermission = async () => phone.getState().hasCameraPermission;
  const getPath = (uri) => uri.slice(files.getUri('').length);
  let photoCount = 0;

  async function writePhoto() {
    photoCount += 1;
    const path = `${CACHE_DIRECTORY}/${photoCount}.jpg`;
    await files.writeText(path, cameraStore.getState().labelName);
    return files.getUri(path);
  }

  /** The props and the ref of expo-camera's CameraView. Draws nothing. */
  function CameraView({ ref, enableTorch, onCameraReady, onMountError }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: await writePhoto() }),
    }));
    const startCamera = useEffectEvent(() =>
      hasFault('cameraFails') ? onMountError({ message: 'Camera in use' }) : onCameraReady(),
    );
    useEffect(() => {
      startCamera();
    }, []);
    useEffect(() => {
      cameraStore.setState({ isTorchOn: enableTorch });
      return () => cameraStore.setState({ isTorchOn: false });
    }, [enableTorch]);
    return null;
  }

  async function recognizeText(photoUri) {
    const labelName = new TextDecoder().decode(await files.readBytes(getPath(photoUri)));
    await new Promise((resolve) => setTimeout(resolve, RECOGNITION_MS));
    if (hasFault('recognizerFails')) throw new Error(`Cannot read photoUri=${photoUri}`);
    return SAMPLE_LABELS[labelName].recognizedText;
  }

  const cameraServices = {
    camera: { CameraView, checkPermission, requestPermission: checkPermission },
    photos: {
      pickPhoto: async () => (hasFault('pickerCancelled') ? null : writePhoto()),
      deletePhoto: (uri) => files.deleteFile(getPath(uri)),
      clearCache: () => files.deleteDirectory(CACHE_DIRECTORY),
    },
    recognizeText,
  };
  return { cameraServices, cameraStore };
}
