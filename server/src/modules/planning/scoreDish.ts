import type { PickReason } from '@noonplate/contracts';
import { clamp, maxBy } from 'es-toolkit';
import {
  predictStars,
  type RatedDish,
  type TasteProfile,
} from './tasteProfile';

export interface ScoringInput {
  userId: string;
  taste: TasteProfile;
  calorieTarget: number | null;
  /** The dishes eaten or planned, by day number. */
  dishIdsByDay: Map<number, string>;
}

export interface PickExplanation {
  reason: PickReason;
  reasonTag: string | null;
}

// All weights are in stars.
const FAVORITE_BOOST = 1;
// Exceeds the range of all other terms, so a dish repeats only when no other dish is eligible.
const REPEAT_PENALTY = 20;
const REPEAT_WINDOW_DAYS = 7;
const CALORIES_PER_STAR = 300;
const TOO_SPICY_PENALTY = 0.75;
const LARGE_PORTION_BOOST = 0.25;
const TYPICAL_CALORIES = 600;
const MAX_FEEDBACK_COUNT = 3;
const TIE_BREAK_RANGE = 0.05;

const HIGH_STARS = 4.3;
const MIN_POPULAR_RATING_COUNT = 3;
const CALORIE_MATCH_TOLERANCE = 75;

/** Nearer repeats weigh more, so unavoidable repeats are spread out. */
function computeRepeatPenalty(
  dishId: string,
  day: number,
  dishIdsByDay: Map<number, string>,
): number {
  let penalty = 0;
  for (const [otherDay, otherDishId] of dishIdsByDay) {
    const distance = Math.abs(day - otherDay);
    if (
      otherDishId === dishId &&
      distance > 0 &&
      distance <= REPEAT_WINDOW_DAYS
    )
      penalty += REPEAT_PENALTY + REPEAT_WINDOW_DAYS - distance;
  }
  return penalty;
}

/** A deterministic value in [0, 1) that spreads customers with equal scores over the menu. */
function computeTieBreak(userId: string, dishId: string, day: number): number {
  const mixed =
    Math.imul(Number(userId) + Math.imul(day, 0x9e3779b1), 0x85ebca6b) ^
    Math.imul(Number(dishId), 0xc2b2ae35);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x27d4eb2f) >>> 0) / 2 ** 32;
}

export function scoreDish(
  dish: RatedDish,
  { userId, taste, calorieTarget, dishIdsByDay }: ScoringInput,
  day: number,
): number {
  const { calories, flavorTags } = dish.content;
  let score =
    predictStars(dish, taste) -
    computeRepeatPenalty(dish.id, day, dishIdsByDay);
  if (taste.favoriteDishIds.has(dish.id)) score += FAVORITE_BOOST;
  if (calorieTarget !== null)
    score -= Math.abs(calories - calorieTarget) / CALORIES_PER_STAR;
  if (flavorTags.includes('spicy'))
    score -=
      Math.min(taste.tooSpicyCount, MAX_FEEDBACK_COUNT) * TOO_SPICY_PENALTY;
  score +=
    Math.min(taste.portionSmallCount, MAX_FEEDBACK_COUNT) *
    LARGE_PORTION_BOOST *
    clamp((calories - TYPICAL_CALORIES) / 100, -2, 2);
  return score + computeTieBreak(userId, dish.id, day) * TIE_BREAK_RANGE;
}

/** Returns the most specific statement that is true of the dish for this customer. */
export function explainPick(
  dish: RatedDish,
  { taste, calorieTarget, dishIdsByDay }: ScoringInput,
  day: number,
): PickExplanation {
  if (taste.favoriteDishIds.has(dish.id))
    return { reason: 'favorite', reasonTag: null };
  if ((taste.summariesByDishId.get(dish.id)?.averageStars ?? 0) >= HIGH_STARS)
    return { reason: 'rated_highly', reasonTag: null };

  const likedTags = dish.content.flavorTags.filter(
    tag => (taste.summariesByTag.get(tag)?.averageStars ?? 0) >= HIGH_STARS,
  );
  const likedTag = maxBy(
    likedTags,
    tag => taste.summariesByTag.get(tag)?.effect ?? 0,
  );
  if (likedTag !== undefined)
    return { reason: 'liked_tag', reasonTag: likedTag };

  if (
    dish.ratingCount >= MIN_POPULAR_RATING_COUNT &&
    dish.starSum / dish.ratingCount >= HIGH_STARS
  )
    return { reason: 'popular', reasonTag: null };
  if (
    calorieTarget !== null &&
    Math.abs(dish.content.calories - calorieTarget) <= CALORIE_MATCH_TOLERANCE
  )
    return { reason: 'calorie_match', reasonTag: null };
  const isNewThisWeek =
    dishIdsByDay.size > 0 &&
    computeRepeatPenalty(dish.id, day, dishIdsByDay) === 0;
  return {
    reason: isNewThisWeek ? 'variety' : 'preference_match',
    reasonTag: null,
  };
}
