import Type, { type Static } from 'typebox';
import { Id, Instant } from './common';
import { Dish } from './dishes';

export const FavoriteParams = Type.Object({ dishId: Id });

export const Favorite = Type.Object({
  userId: Id,
  dishId: Id,
  createdAt: Instant,
  dish: Dish,
});
export type Favorite = Static<typeof Favorite>;
