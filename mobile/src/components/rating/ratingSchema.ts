import { LIMITS, RATING_TAGS } from '@noonplate/contracts/constants';
import { array, type InferType, number, object, string } from 'yup';

export const ratingSchema = object({
  stars: number()
    .required()
    .min(LIMITS.stars.min, 'Tap a star to rate this meal.'),
  tags: array(string().required().oneOf(RATING_TAGS)).required(),
  comment: string()
    .trim()
    .defined()
    .max(
      LIMITS.ratingCommentLength,
      `Use at most ${LIMITS.ratingCommentLength} characters.`,
    ),
});

export type RatingValues = InferType<typeof ratingSchema>;
