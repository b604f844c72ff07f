import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Banner } from '@components/molecules/Banner';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListGroup } from '@components/molecules/ListGroup';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useRuntime } from '@context/RuntimeContext';
import { ProductRow } from '@screens/Catalog/ProductRow';
import { useCatalogAction } from '@screens/Catalog/useCatalogAction';
import { useCameraPermission } from './useCameraPermission';
import { usePhotoRecognition } from './usePhotoRecognition';
import { Viewfinder } from './Viewfinder';

function getCameraStatus(isGranted, hasFailed) {
  if (isGranted === undefined) return 'starting';
  if (!isGranted) return 'denied';
  return hasFailed ? 'cameraFailed' : 'live';
}

export function PhotoRecognitionScreen({ navigation }) {
  const { t } = useTranslation('recognition');
  const { photos, systemSettings } = useRuntime().services;
  const catalogAction = useCatalogAction();
  const recognition = usePhotoRecognition();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const cameraStatus = getCameraStatus(useCameraPermission(), hasCameraFailed);
  const status = recognition.status === 'idle' ? cameraStatus : recognition.status;

  const toolbar = <Toolbar title={t('title')} subtitle={t('privacy')} onBack={navigation.goBack} />;
  const pickPhoto = () => recognition.readPhoto(photos.pickPhoto);
  const pickAction = { label: t('pickPhoto'), icon: 'image-outline', onPress: pickPhoto };
  const retakeAction = { label: t('retake'), icon: 'camera-outline', onPress: recognition.reset };

  if (status === 'live') {
    return (
      <Viewfinder
        toolbar={toolbar}
        isBusy={recognition.isBusy}
        onCapture={recognition.readPhoto}
        onPickPhoto={pickPhoto}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }

  const text = { title: t(`${status}.title`), message: t(`${status}.message`) };
  if (status === 'severalMatches') {
    return (
      <Screen toolbar={toolbar} footer={<Button fill variant="outlined" {...retakeAction} />}>
        <Banner icon="text-recognition" {...text} />
        <ListGroup>
          {recognition.products.map((product) => (
            <ProductRow
              key={product.code}
              product={product}
              onPress={() => navigation.navigate('Product', { code: product.code })}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }

  const settingsAction = {
    label: t('common:openSettings'),
    icon: 'cog-outline',
    onPress: systemSettings.openAppSettings,
  };
  const restartAction = { label: t('common:retry'), onPress: () => setHasCameraFailed(false) };
  const propsByStatus = {
    starting: { busy: true },
    reading: { busy: true },
    denied: { icon: 'camera-lock-outline', actions: [settingsAction, pickAction] },
    cameraFailed: {
      icon: 'camera-off-outline',
      tone: 'error',
      actions: [restartAction, pickAction],
    },
    noMatch: { icon: 'text-search', tone: 'neutral', actions: [retakeAction, catalogAction] },
    failed: { icon: 'alert-circle-outline', tone: 'error', actions: [retakeAction, catalogAction] },
  };
  return (
    <Screen toolbar={toolbar}>
      <EmptyState {...text} {...propsByStatus[status]} />
    </Screen>
  );
}
