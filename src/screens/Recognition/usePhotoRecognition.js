import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { recognizeProducts } from '@operations/recognizeProducts';

const IDLE_STATE = { status: 'idle' };

/**
 * `status` is idle, reading, severalMatches (with `products`), noMatch or failed. A single match
 * replaces the screen with its product page. `readPhoto` takes a function that resolves to the URI
 * of a photo, or to null on cancel.
 */
export function usePhotoRecognition() {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [state, setState] = useState(IDLE_STATE);

  function showProducts(products) {
    if (products.length !== 1) {
      setState({ status: products.length === 0 ? 'noMatch' : 'severalMatches', products });
    } else if (navigation.isFocused()) {
      navigation.replace('Product', { code: products[0].code });
    }
  }

  const [readPhoto, isBusy] = useAsyncAction(async (getPhotoUri) => {
    try {
      const photoUri = await getPhotoUri();
      if (!photoUri) return;
      setState({ status: 'reading' });
      showProducts(await recognizeProducts(runtime, photoUri));
    } catch {
      setState({ status: 'failed' });
    }
  });

  return { ...state, isBusy, readPhoto, reset: () => setState(IDLE_STATE) };
}
