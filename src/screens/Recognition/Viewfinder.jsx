import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@components/atoms/AppText';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { useRuntime } from '@context/RuntimeContext';
import { spacing } from '@themes/tokens';
import { useStyles } from './PhotoRecognitionScreen.styles';

const GUIDE_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

/** The live camera. `onCapture` receives a function that takes the photo and resolves to its URI. */
export function Viewfinder({ toolbar, isBusy, onCapture, onPickPhoto, onCameraError }) {
  const { t } = useTranslation('recognition');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { CameraView } = useRuntime().services.camera;
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canCapture = isReady && !isBusy;

  async function takePhoto() {
    return (await cameraRef.current.takePictureAsync()).uri;
  }

  return (
    <View style={styles.viewfinderScreen}>
      {toolbar}
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onCameraError}
          style={styles.camera}
        />
        <View style={styles.guide}>
          {GUIDE_CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
        <View style={styles.hint}>
          <AppText variant="bodyStrong" color="onHeader" align="center">
            {t('hint')}
          </AppText>
        </View>
      </View>
      <Row
        justify="space-around"
        style={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <IconButton
          icon="image-outline"
          label={t('pickPhoto')}
          color="onHeader"
          disabled={isBusy}
          onPress={onPickPhoto}
          style={styles.sideControl}
        />
        <TouchableRipple
          borderless
          role="button"
          aria-label={t('takePhoto')}
          disabled={!canCapture}
          onPress={() => onCapture(takePhoto)}
          style={[styles.shutter, !canCapture && styles.disabledShutter]}
        >
          <View style={styles.shutterDisc} />
        </TouchableRipple>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={t('torch')}
          color={isTorchOn ? 'header' : 'onHeader'}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.sideControl, isTorchOn && styles.activeSideControl]}
        />
      </Row>
    </View>
  );
}
