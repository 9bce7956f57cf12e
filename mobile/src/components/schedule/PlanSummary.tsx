import type { Address, Preferences, ScheduleTerms } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { AddressRow } from '@/components/order/AddressRow';
import { listAllergyNames } from '@/utils/allergies';
import { formatCents } from '@/utils/money';

interface PlanSummaryProps {
  terms: ScheduleTerms;
  address: Address;
  preferences: Preferences;
}

function formatPriceRange(
  { minCents, maxCents }: NonNullable<ScheduleTerms['priceRange']>,
  quantity: number,
): string {
  return [...new Set([minCents, maxCents])]
    .map(cents => formatCents(cents * quantity))
    .join('–');
}

export function PlanSummary({
  terms: { priceRange, mealsPerDay },
  address,
  preferences,
}: PlanSummaryProps): ReactElement {
  return (
    <Card padding="compact">
      {priceRange && (
        <SettingsRow
          icon="tag"
          title={`${formatPriceRange(priceRange, 1)} a meal`}
          subtitle={
            mealsPerDay > 1
              ? `${formatPriceRange(priceRange, mealsPerDay)} a day for ${mealsPerDay} meals, delivery and tax included`
              : 'Delivery and tax included'
          }
        />
      )}
      <AddressRow address={address} />
      <SettingsRow
        icon="shield"
        title="Allergies"
        subtitle={listAllergyNames(preferences).join(', ') || 'None listed'}
      />
    </Card>
  );
}
