import type { ReactElement } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenLabels } from '@/hooks/useKitchen';
import { formatCount } from '@/utils/text';

interface PrintLabelsButtonProps {
  date: string;
  /** Every dish when omitted. */
  dishId?: string;
  labelCount: number;
}

export function PrintLabelsButton({
  date,
  dishId,
  labelCount,
}: PrintLabelsButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const { mutate: openLabels, isPending } = useOpenLabels(date, dishId);
  return (
    <AppButton
      icon="printer"
      label={`Print ${formatCount(labelCount, 'label')}`}
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => openLabels()}
    />
  );
}
