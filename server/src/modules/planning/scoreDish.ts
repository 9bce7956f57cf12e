import type { PickReason } from '@noonplate/contracts';
import { clamp, maxBy } from 'es-toolkit';
import type { RatingTotal } from './prediction/ratingModel';
import type { RatedDish, TasteProfile } from './tasteProfile';

export interface ScoringInput {
  userId: string;
  /** Builds the profile on the first call, since a caller that checks only eligibility needs none. */
  getTaste: () => TasteProfile;
  /** A cache of the date-independent scores. Starts empty. */
  baseScores: Map<RatedDish, number>;
  calorieTarget: number | null;
  /** The dishes eaten or planned, by day number. */
  dishIdsByDay: Map<number, string>;
}

interface PickExplanation {
  reason: PickReason;
  reasonTag: string | null;
}

// All weights are in stars.
const FAVORITE_BOOST = 1;
// Exceeds the range of all other terms, so a dish repeats only when no other dish is eligible.
const REPEAT_PENALTY = 100;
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
function computeRepeatPenalties(
  day: number,
  dishIdsByDay: Map<number, string>,
): Map<string, number> {
  const penalties = new Map<string, number>();
  for (const [otherDay, dishId] of dishIdsByDay) {
    const distance = Math.abs(day - otherDay);
    if (distance > 0 && distance <= REPEAT_WINDOW_DAYS)
      penalties.set(
        dishId,
        (penalties.get(dishId) ?? 0) +
          REPEAT_PENALTY +
          REPEAT_WINDOW_DAYS -
          distance,
      );
  }
  return penalties;
}

/** A deterministic value in [0, 1) that spreads customers with equal scores over the menu. */
function computeTieBreak(userId: string, dishId: string, day: number): number {
  const mixed =
    Math.imul(Number(userId) + Math.imul(day, 0x9e3779b1), 0x85ebca6b) ^
    Math.imul(Number(dishId), 0xc2b2ae35);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x27d4eb2f) >>> 0) / 2 ** 32;
}

function computeBaseScore(
  dish: RatedDish,
  { getTaste, calorieTarget }: ScoringInput,
): number {
  const taste = getTaste();
  const { calories, flavorTags } = dish.content;
  let score = taste.predictStars(dish.id);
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
  return score;
}

/** Returns a function that scores dishes for `day`, given the customer's current `dishIdsByDay`. */
export function createDishScorer(
  input: ScoringInput,
  day: number,
): (dish: RatedDish) => number {
  const { userId, baseScores, dishIdsByDay } = input;
  const repeatPenalties = computeRepeatPenalties(day, dishIdsByDay);
  return dish => {
    let baseScore = baseScores.get(dish);
    if (baseScore === undefined)
      baseScores.set(dish, (baseScore = computeBaseScore(dish, input)));
    return (
      baseScore -
      (repeatPenalties.get(dish.id) ?? 0) +
      computeTieBreak(userId, dish.id, day) * TIE_BREAK_RANGE
    );
  };
}

function isRatedHighly(total: RatingTotal | undefined): boolean {
  return total !== undefined && total.starSum / total.ratingCount >= HIGH_STARS;
}

/** Returns the most specific statement that is true of the dish for this customer. */
export function explainPick(
  dish: RatedDish,
  { getTaste, calorieTarget, dishIdsByDay }: ScoringInput,
  day: number,
): PickExplanation {
  const taste = getTaste();
  if (taste.favoriteDishIds.has(dish.id))
    return { reason: 'favorite', reasonTag: null };
  if (isRatedHighly(taste.totalsByDishId.get(dish.id)))
    return { reason: 'rated_highly', reasonTag: null };

  const likedTags = dish.content.flavorTags.filter(tag =>
    isRatedHighly(taste.totalsByFlavorTag.get(tag)),
  );
  const likedTag = maxBy(
    likedTags,
    tag => taste.totalsByFlavorTag.get(tag)?.starSum ?? 0,
  );
  if (likedTag !== undefined)
    return { reason: 'liked_tag', reasonTag: likedTag };

  if (dish.ratingCount >= MIN_POPULAR_RATING_COUNT && isRatedHighly(dish))
    return { reason: 'popular', reasonTag: null };
  if (
    calorieTarget !== null &&
    Math.abs(dish.content.calories - calorieTarget) <= CALORIE_MATCH_TOLERANCE
  )
    return { reason: 'calorie_match', reasonTag: null };
  const isNewThisWeek =
    dishIdsByDay.size > 0 &&
    !computeRepeatPenalties(day, dishIdsByDay).has(dish.id);
  return {
    reason: isNewThisWeek ? 'variety' : 'preference_match',
    reasonTag: null,
  };
}
