import { Readable } from 'node:stream';
import type { LabelUrl, SignatureQuery } from '@noonplate/contracts';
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
  dishId: string | undefined,
): Promise<LabelUrl> {
  if (dishId) await requireMetroDish(context.database, chef, dishId);
  const metroId = getStaffMetroId(chef);
  return {
    url: createSignedUrl(context, getLabelPath({ metroId, date, dishId })),
  };
}

export async function openLabelPdf(
  context: AppContext,
  filter: LabelFilter,
  query: SignatureQuery,
): Promise<Readable> {
  if (!isSignatureValid(context, getLabelPath(filter), query))
    throw new ApiError(
      'forbidden',
      'signature is invalid or expires is in the past',
    );
  const orderIds = await listLabelOrderIds(context.database, filter);
  if (orderIds.length === 0)
    throw new ApiError('not_found', `date ${filter.date} has no paid order`);
  return Readable.from(renderLabelPdf(readLabels(context.database, orderIds)), {
    objectMode: false,
  });
}
