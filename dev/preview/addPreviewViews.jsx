import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { SAMPLE_LABELS } from '@dev/samples/sampleLabels';
import { BrowserPdfView } from './BrowserPdfView';
import { LabelImage } from './LabelImage';
import { PhonePdfView } from './PhonePdfView';

const PreviewPdfView = Platform.OS === 'web' ? BrowserPdfView : PhonePdfView;

/** Returns `services` with a camera view and a PDF view that draw, unlike those of the tests. */
export function addPreviewViews({ services, cameraStore }) {
  const { CameraView: FakeCameraView } = services.camera;

  function CameraView(props) {
    const { labelName, isTorchOn } = useStore(cameraStore);
    return (
      <>
        <LabelImage label={SAMPLE_LABELS[labelName]} isTorchOn={isTorchOn} />
        <FakeCameraView {...props} />
      </>
    );
  }

  function PdfView(props) {
    return <PreviewPdfView services={services} {...props} />;
  }

  return { ...services, camera: { ...services.camera, CameraView }, PdfView };
}
