import { matchProducts } from '@domain/productMatching';
import { PRODUCTS } from '@manufacturer/productCatalog';

/** Resolves to the products named on the photo at `photoUri`, a cached copy that it deletes. */
export async function recognizeProducts({ services }, photoUri) {
  try {
    return matchProducts(await services.recognizeText(photoUri), PRODUCTS);
  } finally {
    await services.photos.deletePhoto(photoUri);
  }
}
