import { LIMITS } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenLabels } from '@/hooks/useKitchen';
import { formatCount } from '@/utils/text';
import { LabelPartsSheet } from './LabelPartsSheet';

interface PrintLabelsButtonProps {
  date: string;
  /** Every dish when omitted. */
  dishId?: string;
  labelCount: number;
  orderCount: number;
}

export function PrintLabelsButton({
  date,
  dishId,
  labelCount,
  orderCount,
}: PrintLabelsButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate: openLabels, isPending } = useOpenLabels(date, { dishId });
  const label = `Print ${formatCount(labelCount, 'label')}`;
  return (
    <>
      <AppButton
        icon="printer"
        label={label}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() =>
          orderCount > LIMITS.labelPartOrderCount
            ? setIsSheetVisible(true)
            : openLabels()
        }
      />
      {isSheetVisible && (
        <LabelPartsSheet
          date={date}
          dishId={dishId}
          title={label}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
