import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// In a browser, Skia needs CanvasKit before any module that draws is evaluated. CanvasKit
// requires `fs`, so it cannot be bundled for a phone: the dev server bundles it only on request.
const Preview = lazy(async () => {
  if (Platform.OS === 'web') await (await import('./preview/loadCanvasKit')).loadCanvasKit();
  return { default: (await import('./preview/Preview')).Preview };
});

registerRootComponent(function FerrulePreview() {
  return (
    <Suspense>
      <Preview />
    </Suspense>
  );
});
