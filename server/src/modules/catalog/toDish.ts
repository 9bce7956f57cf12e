import type { Dish } from '@noonplate/contracts';
import { round } from 'es-toolkit';
import type { Settings } from '../../context';
import { getDishPhotoUrl } from '../photos/photoUrls';
import type { DishRecord } from './dishRepository';

export function toDish(
  settings: Settings,
  {
    id,
    chefId,
    isActive,
    version,
    content,
  }: Pick<DishRecord, 'id' | 'chefId' | 'isActive' | 'version' | 'content'>,
): Dish {
  const { photoKey } = content;
  return {
    id,
    chefId,
    active: isActive,
    version,
    photoUrl: photoKey && getDishPhotoUrl(settings, photoKey, 'full'),
    thumbnailUrl: photoKey && getDishPhotoUrl(settings, photoKey, 'thumbnail'),
    ...content,
  };
}

export function getAverageStars({
  ratingCount,
  starSum,
}: DishRecord): number | null {
  return ratingCount > 0 ? round(starSum / ratingCount, 1) : null;
}
