import type { DishPhotoUpload } from '@noonplate/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import { uploadDishPhoto } from '@/services/chefDishService';

export type DishPhotoMutation = UseMutationResult<void, Error, void>;

/** Opens the photo library and uploads the selection. */
export function useDishPhotoUpload(
  onUploaded: (photo: DishPhotoUpload) => void,
): DishPhotoMutation {
  const platform = usePlatform();
  return useMutation({
    mutationFn: async () => {
      const photoUri = await platform.pickPhoto();
      if (photoUri) {
        onUploaded(await uploadDishPhoto(platform, photoUri));
      }
    },
  });
}
