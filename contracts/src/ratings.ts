import Type, { type Static } from 'typebox';
import { Id, Instant, Nullable } from './common';
import { LIMITS, RATING_TAGS } from './constants';

const Stars = Type.Integer({
  minimum: LIMITS.stars.min,
  maximum: LIMITS.stars.max,
});
const Tags = Type.Array(Type.Enum(RATING_TAGS), {
  maxItems: RATING_TAGS.length,
});

export const RatingRequest = Type.Object({
  orderId: Id,
  stars: Stars,
  tags: Type.Optional(Tags),
  comment: Type.Optional(
    Nullable(Type.String({ maxLength: LIMITS.ratingCommentLength })),
  ),
});
export type RatingRequest = Static<typeof RatingRequest>;

export const RatingParams = Type.Object({ orderId: Id });

/** An omitted field keeps its value. */
export const RatingPatch = Type.Partial(Type.Omit(RatingRequest, ['orderId']));
export type RatingPatch = Static<typeof RatingPatch>;

export const Rating = Type.Object({
  orderId: Id,
  userId: Id,
  stars: Stars,
  tags: Tags,
  comment: Nullable(Type.String()),
  createdAt: Instant,
});
export type Rating = Static<typeof Rating>;
