import { Readable } from 'node:stream';
import type {
  LabelQuery,
  LabelUrl,
  LabelUrlRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import { ApiError } from '../../../errors';
import { createSignedUrl, isSignatureValid } from '../../../utils/signedUrls';
import { type Actor, getStaffMetroId } from '../../users/types';
import { requireMetroDish } from '../chefDishes';
import { type LabelFilter, listLabelOrderIds } from './labelRepository';
import { readLabels } from './readLabels';
import { renderLabelPdf } from './renderLabelPdf';

function getLabelPath({ metroId, date, dishId }: LabelFilter): string {
  return `/labels/${metroId}/${date}${dishId ? `/${dishId}` : ''}`;
}

export async function createLabelUrl(
  context: AppContext,
  chef: Actor,
  date: string,
  { dishId, partNumber }: LabelUrlRequest,
): Promise<LabelUrl> {
  if (dishId) await requireMetroDish(context.database, chef, dishId);
  const metroId = getStaffMetroId(chef);
  const url = createSignedUrl(context, getLabelPath({ metroId, date, dishId }));
  // A part is a subset of what the signature authorizes.
  return { url: partNumber ? `${url}&partNumber=${partNumber}` : url };
}

export async function openLabelPdf(
  context: AppContext,
  filter: LabelFilter,
  query: LabelQuery,
): Promise<Readable> {
  if (!isSignatureValid(context, getLabelPath(filter), query))
    throw new ApiError(
      'forbidden',
      'signature is invalid or expires is in the past',
    );
  const orderIds = await listLabelOrderIds(
    context.database,
    filter,
    query.partNumber,
  );
  if (orderIds.length === 0)
    throw new ApiError(
      'not_found',
      `no paid order on ${filter.date} matches dishId and partNumber`,
    );
  return Readable.from(renderLabelPdf(readLabels(context.database, orderIds)), {
    objectMode: false,
  });
}
