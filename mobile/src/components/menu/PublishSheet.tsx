import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { EditImpactNotices } from '@/components/kitchen/EditImpactNotices';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MenuEditor } from '@/hooks/useMenuEditor';
import { useMenuPreview, usePublishMenu } from '@/hooks/useMenus';
import { showToast } from '@/store/toasts';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';
import { formatLocalDate } from '@/utils/localDate';
import {
  createMenuRequest,
  formatDraftSize,
  hasLoweredCap,
} from '@/utils/menuDraft';
import { formatCount } from '@/utils/text';
import { MergeNotice } from './MergeNotice';

interface PublishSheetProps {
  editor: MenuEditor;
  onClose: () => void;
}

export function PublishSheet({
  editor,
  onClose,
}: PublishSheetProps): ReactElement {
  // A poll must not change the draft or its version behind the sheet.
  const [{ menu, draft, isMerged }] = useState(editor);
  const { date } = menu;
  const request = createMenuRequest(menu, draft);
  const [isShortage, setIsShortage] = useState(true);
  const isOnline = useIsOnline();
  const previewQuery = useMenuPreview(date, request);
  const { mutate, isPending, error } = usePublishMenu(date);
  const [verb, outcome] =
    draft.length > 0 ? ['Publish', 'published'] : ['Unpublish', 'unpublished'];
  const dateLabel = formatLocalDate(date, 'short');

  function publishDraft(): void {
    mutate(
      { ...request, isShortage },
      {
        onSuccess: () => {
          onClose();
          showToast({
            tone: 'success',
            message: `The menu for ${dateLabel} is ${outcome}.`,
          });
        },
        onError: publishError => {
          if (hasErrorCode(publishError, 'stale_version')) {
            onClose();
            showToast({
              tone: 'error',
              message:
                'Not published, because the menu just changed. Check your draft and publish again.',
            });
          }
        },
      },
    );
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
            isDisabled={!isOnline || !previewQuery.data}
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
      {isMerged && <MergeNotice />}
      <QueryView query={previewQuery}>
        {preview => (
          <>
            <EditImpactNotices impact={preview} />
            {preview.uncoveredCustomerCount > 0 && (
              <Notice
                tone="warning"
                title={`${formatCount(preview.uncoveredCustomerCount, 'customer')} will have no safe meal`}
                message="Nothing on this menu fits them."
              />
            )}
          </>
        )}
      </QueryView>
      {hasLoweredCap(menu, draft) && (
        <SwitchRow
          icon="calendar"
          title="Lower for this day only"
          subtitle={`Copies of this menu get the ${isShortage ? 'usual' : 'lower'} caps`}
          value={isShortage}
          isDisabled={isPending}
          onChange={setIsShortage}
        />
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </ModalSheet>
  );
}
