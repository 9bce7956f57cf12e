import { setTimeout as delay } from 'node:timers/promises';
import type { Database } from '@noonplate/server/database/connection';
import type {
  GatewayCharge,
  PaymentGateway,
} from '@noonplate/server/providers/types';
import type { Selectable } from 'kysely';
import { type DevTables, getDevSettings, withDevTables } from './devTables';
import { decodeCardToken, isDeclinedCard } from './fakeCardTokens';

export function listFakeCharges(
  database: Database,
): Promise<Omit<Selectable<DevTables['devCharges']>, 'idempotencyKey'>[]> {
  return withDevTables(database)
    .selectFrom('devCharges')
    .select(['id', 'last4', 'amountCents', 'refundedCents'])
    .orderBy('id')
    .execute();
}

export function createFakePaymentGateway(database: Database): PaymentGateway {
  const devDatabase = withDevTables(database);

  /** Applies the latency, and loses the request or the response according to the failure mode. */
  async function simulateNetwork<T>(operation: () => Promise<T>): Promise<T> {
    const { latencyMs, failureMode } = await getDevSettings(database);
    if (latencyMs > 0) await delay(latencyMs);
    if (failureMode === 'timeout_before_charge')
      throw new Error('the gateway request timed out');
    const result = await operation();
    if (failureMode === 'timeout_after_charge')
      throw new Error('the gateway response timed out');
    return result;
  }

  async function selectCharge(
    idempotencyKey: string,
  ): Promise<GatewayCharge | null> {
    return (
      (await devDatabase
        .selectFrom('devCharges')
        .select(['id', 'amountCents'])
        .where('idempotencyKey', '=', idempotencyKey)
        .executeTakeFirst()) ?? null
    );
  }

  return {
    getCard: providerToken => Promise.resolve(decodeCardToken(providerToken)),
    findCharge: idempotencyKey =>
      simulateNetwork(() => selectCharge(idempotencyKey)),
    charge: (providerToken, amountCents, idempotencyKey) =>
      simulateNetwork(async () => {
        const card = decodeCardToken(providerToken);
        if (card && !isDeclinedCard(card)) {
          await devDatabase
            .insertInto('devCharges')
            .ignore()
            .values({ idempotencyKey, last4: card.last4, amountCents })
            .execute();
        }
        const charge = await selectCharge(idempotencyKey);
        return charge
          ? { status: 'succeeded', chargeId: charge.id }
          : { status: 'declined' };
      }),
    refund: (chargeId, amountCents, idempotencyKey) =>
      simulateNetwork(() =>
        devDatabase.transaction().execute(async transaction => {
          const charge = await transaction
            .selectFrom('devCharges')
            .selectAll()
            .where('id', '=', chargeId)
            .forUpdate()
            .executeTakeFirst();
          const earlierRefund = await transaction
            .selectFrom('devRefunds')
            .selectAll()
            .where('idempotencyKey', '=', idempotencyKey)
            .executeTakeFirst();
          if (earlierRefund) return { status: 'succeeded' };
          if (
            !charge ||
            charge.refundedCents + amountCents > charge.amountCents
          )
            return { status: 'rejected' };
          await transaction
            .insertInto('devRefunds')
            .values({ idempotencyKey })
            .execute();
          await transaction
            .updateTable('devCharges')
            .set({ refundedCents: charge.refundedCents + amountCents })
            .where('id', '=', chargeId)
            .execute();
          return { status: 'succeeded' };
        }),
      ),
  };
}
