import type { ChangedOrder } from '@noonplate/contracts';
import type { OrderChangeKind } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { DaySummaryRow } from '@/components/order/DaySummaryRow';
import type { Tone } from '@/theme';
import { formatAddressTitle, formatStreetLine } from '@/utils/address';
import { formatCents } from '@/utils/money';

interface ChangeLabel {
  label: string;
  tone: Tone;
  /** Replaces the row's default caption and subtitle. */
  formatDetail?: (order: ChangedOrder) => string;
}

const CHANGE_LABELS: Record<OrderChangeKind, ChangeLabel> = {
  do_not_eat: {
    label: 'Do not eat',
    tone: 'error',
    formatDetail: ({ refundedCents, code }) =>
      refundedCents > 0
        ? `${formatCents(refundedCents)} is back in your wallet`
        : `Order ${code}`,
  },
  skipped: {
    label: 'Skipped',
    tone: 'neutral',
    formatDetail: () => 'No charge',
  },
  planned: { label: 'Meal added', tone: 'success' },
  dish_replaced: {
    label: 'New dish',
    tone: 'info',
    formatDetail: order =>
      `Replaces ${order.previousDishName ?? 'your earlier dish'}\nTotal ${formatCents(order.subtotalCents)}`,
  },
  dish_available: {
    label: 'Not ordered',
    tone: 'neutral',
    formatDetail: () => 'Open this day to add it',
  },
  quantity_changed: { label: 'New quantity', tone: 'info' },
  address_changed: {
    label: 'New address',
    tone: 'info',
    formatDetail: ({ address }) =>
      `${formatAddressTitle(address)}\n${formatStreetLine(address)}`,
  },
};

export function ChangedOrderRow({
  order,
}: {
  order: ChangedOrder;
}): ReactElement {
  const { label, tone, formatDetail } = CHANGE_LABELS[order.change];
  return (
    <DaySummaryRow
      day={{ date: order.date, order }}
      {...(formatDetail && {
        caption: undefined,
        subtitle: formatDetail(order),
      })}
      badge={<Badge label={label} tone={tone} />}
    />
  );
}
