import type { MenuPreview } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useMenuPreview, usePublishMenu } from '@/hooks/useMenus';
import { showToast } from '@/store/toasts';
import { getErrorMessage } from '@/utils/errors';
import { formatLocalDate } from '@/utils/localDate';
import {
  createMenuRequest,
  type DraftItem,
  formatDraftSize,
} from '@/utils/menuDraft';
import { formatCount } from '@/utils/text';

interface PublishSheetProps {
  date: string;
  draft: DraftItem[];
  onPublished: () => void;
  onClose: () => void;
}

function PublishEffects({
  replacedOrderCount,
  recalledOrderCount,
  uncoveredCustomerCount,
}: MenuPreview): ReactElement {
  return (
    <>
      {replacedOrderCount + recalledOrderCount === 0 && (
        <AppText color="textSecondary">No existing order is affected.</AppText>
      )}
      {recalledOrderCount > 0 && (
        <Notice
          tone="error"
          title={`${formatCount(recalledOrderCount, 'order')} will be recalled`}
          message="Each customer is told not to eat the meal."
        />
      )}
      {replacedOrderCount > 0 && (
        <Notice
          tone="warning"
          icon="repeat"
          title={`${formatCount(replacedOrderCount, 'order')} will change`}
          message="Each gets another dish, or is skipped if none fits. We tell the customer."
        />
      )}
      {uncoveredCustomerCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(uncoveredCustomerCount, 'customer')} will have no safe meal`}
          message="Nothing on this menu fits them."
        />
      )}
    </>
  );
}

export function PublishSheet({
  date,
  draft,
  onPublished,
  onClose,
}: PublishSheetProps): ReactElement {
  const request = createMenuRequest(draft);
  const previewQuery = useMenuPreview(date, request);
  const { mutate, isPending, error } = usePublishMenu(date);
  const [verb, outcome] =
    draft.length > 0 ? ['Publish', 'published'] : ['Unpublish', 'unpublished'];
  const dateLabel = formatLocalDate(date, 'short');

  function publishDraft(): void {
    mutate(request, {
      onSuccess: () => {
        onClose();
        onPublished();
        showToast({
          tone: 'success',
          message: `The menu for ${dateLabel} is ${outcome}.`,
        });
      },
    });
  }

  return (
    <ModalSheet
      isVisible
      title={`${verb} ${dateLabel}?`}
      subtitle={formatDraftSize(draft)}
      onClose={onClose}
      isDismissible={!isPending}
      footer={
        <>
          <AppButton
            label={verb}
            isDisabled={!previewQuery.data}
            isLoading={isPending}
            onPress={publishDraft}
          />
          <AppButton
            variant="outline"
            label="Keep editing"
            isDisabled={isPending}
            onPress={onClose}
          />
        </>
      }>
      <QueryView query={previewQuery}>
        {preview => <PublishEffects {...preview} />}
      </QueryView>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </ModalSheet>
  );
}
