import type { Transaction } from '../../database/transaction';
import type { PhotoStore } from '../../providers/types';
import { removePhoto } from '../photos/photoFiles';
import { listProofPhotos, updateDeliveries } from './deliveryRepository';

/** Files are removed before the commit: a rollback then repeats the removal, whereas a crash after it would leave them. */
export async function eraseDeliveryData(
  transaction: Transaction,
  photoStore: PhotoStore,
  userId: string,
): Promise<void> {
  const photos = await listProofPhotos(transaction, userId);
  await updateDeliveries(
    transaction,
    photos.map(photo => [photo.orderId, { proofPhotoKey: null }]),
  );
  for (const photo of photos)
    await removePhoto(photoStore, 'proofs', photo.proofPhotoKey);
}
