import type { KitchenDish, ShortagePreview } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreviewShortage, useReportShortage } from '@/hooks/useKitchen';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';
import { formatCount } from '@/utils/text';
import { PrintLabelsButton } from './PrintLabelsButton';
import { ShortageForm } from './ShortageForm';
import { ShortageSummary } from './ShortageSummary';

interface ProductionSheetProps {
  date: string;
  dish: KitchenDish;
  onClose: () => void;
}

function ShortageSteps({
  date,
  dish,
  onClose,
}: ProductionSheetProps): ReactElement {
  const [preview, setPreview] = useState<ShortagePreview | null>(null);
  const previewMutation = usePreviewShortage(date, dish.dishId);
  const reportMutation = useReportShortage(date, dish.dishId);

  function confirmShortage(confirmedPreview: ShortagePreview): void {
    reportMutation.mutate(confirmedPreview, {
      onSuccess: onClose,
      onError: error => {
        if (hasErrorCode(error, 'shortage_changed')) {
          previewMutation.mutate(confirmedPreview.missingPortionCount, {
            onSuccess: nextPreview => setPreview(nextPreview),
            onError: () => setPreview(null),
          });
        }
      },
    });
  }

  return (
    <>
      {reportMutation.error && (
        <Notice tone="error" message={getErrorMessage(reportMutation.error)} />
      )}
      {preview ? (
        <>
          <ShortageSummary preview={preview} />
          <AppButton
            label={`Refund ${formatCount(preview.orderCount, 'order')}`}
            isLoading={reportMutation.isPending || previewMutation.isPending}
            onPress={() => confirmShortage(preview)}
          />
        </>
      ) : (
        <ShortageForm
          unsentPortionCount={dish.unsentPortionCount}
          onSubmit={count =>
            previewMutation.mutateAsync(count).then(setPreview)
          }
        />
      )}
      <AppButton
        variant="outline"
        label="Keep all orders"
        isDisabled={reportMutation.isPending}
        onPress={onClose}
      />
    </>
  );
}

export function ProductionSheet({
  date,
  dish,
  onClose,
}: ProductionSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const [isReportingShortage, setIsReportingShortage] = useState(false);
  const { dishId, portionCount, unsentPortionCount, shortageOrderCodes } = dish;
  return (
    <ModalSheet
      isVisible
      title={dish.name}
      subtitle={`${formatCount(unsentPortionCount, 'portion')} still to go out`}
      onClose={onClose}>
      {isReportingShortage ? (
        <ShortageSteps
          date={date}
          dish={dish}
          onClose={() => setIsReportingShortage(false)}
        />
      ) : (
        <>
          {shortageOrderCodes.length > 0 && (
            <Notice
              title={`${formatCount(shortageOrderCodes.length, 'order')} refunded for a shortage`}
              message={`Throw away any labels for ${shortageOrderCodes.join(', ')}.`}
            />
          )}
          {portionCount > 0 && (
            <PrintLabelsButton
              date={date}
              dishId={dishId}
              labelCount={portionCount}
            />
          )}
          {unsentPortionCount > 0 && (
            <AppButton
              variant="outline"
              icon="alert-triangle"
              label="Report a shortage"
              isDisabled={!isOnline}
              onPress={() => setIsReportingShortage(true)}
            />
          )}
        </>
      )}
    </ModalSheet>
  );
}
