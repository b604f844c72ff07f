// The real libraries, with only their native modules replaced.
import cameraModule from 'expo-camera/build/ExpoCameraManager';
import { File, Paths } from 'expo-file-system';
import pickerModule from 'expo-image-picker/src/ExponentImagePicker';
import { camera } from '@services/native/camera';
import { photos } from '@services/native/photos';

function createCachedFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test.each([
  ['checkPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s resolves to whether %s grants access', async (method, nativeMethod) => {
  cameraModule[nativeMethod] = jest
    .fn()
    .mockResolvedValueOnce({ status: 'denied', granted: false })
    .mockResolvedValueOnce({ status: 'granted', granted: true });

  expect([await camera[method](), await camera[method]()]).toEqual([false, true]);
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/1.jpg' }] }, 'file:///cache/1.jpg'],
  [{ canceled: true, assets: null }, null],
])('the picker result %j gives %j', async (result, expectedUri) => {
  pickerModule.launchImageLibraryAsync = async () => result;

  expect(await photos.pickPhoto()).toBe(expectedUri);
});

test('the picker asks iOS for JPEG instead of HEIC', async () => {
  pickerModule.launchImageLibraryAsync = jest.fn(async () => ({ canceled: true }));

  await photos.pickPhoto();

  expect(pickerModule.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('a photo is deleted by its URI', async () => {
  const photo = createCachedFile('Camera/1.jpg');

  await photos.deletePhoto(photo.uri);

  expect(photo.exists).toBe(false);
});

test('clearing the cache deletes the photo copies and nothing else', async () => {
  const cachedFiles = ['Camera/1.jpg', 'ImagePicker/2.jpg', 'Print/3.pdf'].map(createCachedFile);

  await photos.clearCache();

  expect(cachedFiles.map((file) => file.exists)).toEqual([false, false, true]);
});
