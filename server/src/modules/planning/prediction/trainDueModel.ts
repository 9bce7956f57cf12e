import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { getNextOccurrence } from '../../../utils/time';
import { listDishesBy } from '../../catalog/dishRepository';
import { getMetro } from '../../metros/metroRepository';
import { STAR_SCALE } from '../tasteProfile';
import {
  claimDueModel,
  insertMissingModels,
  saveRatingModel,
  streamRatingsByRater,
} from './modelRepository';
import { trainRatingModel } from './trainRatingModel';

const TRAINING_LOCAL_TIME = '03:00';
const PAGE_SIZE = 2000;

/** Trains and replaces one due metro's rating model. Returns the number of models trained. */
export async function trainDueModel({
  database,
  clock,
}: AppContext): Promise<number> {
  const now = clock.now();
  await insertMissingModels(database, now);
  return runTransaction(database, async transaction => {
    const dueModel = await claimDueModel(transaction, now);
    if (!dueModel) return 0;
    const metro = await getMetro(transaction, dueModel.metroId);
    const model = await trainRatingModel(
      metro.id,
      await listDishesBy(transaction, 'metroId', [metro.id]),
      streamRatingsByRater(transaction, metro.id, PAGE_SIZE),
      STAR_SCALE,
    );
    await saveRatingModel(
      transaction,
      metro.id,
      model,
      getNextOccurrence(now, TRAINING_LOCAL_TIME, metro.timezone),
    );
    return 1;
  });
}
