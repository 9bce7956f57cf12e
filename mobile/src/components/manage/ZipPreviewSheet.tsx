import type { ZipListPreview } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeZips, useMetro, usePreviewZipList } from '@/hooks/useMetros';
import type { ZipChange } from '@/services/metroService';
import { getErrorMessage } from '@/utils/errors';
import { describeOpening, describeSuspension } from '@/utils/serviceEffects';
import { formatCount } from '@/utils/text';
import { toggleItem } from '@/utils/toggleItem';
import { ChipGroup } from './ChipGroup';
import { SkippedZipNotices } from './SkippedZipNotices';
import { ZipGroups } from './ZipGroups';

const CHANGES = {
  add: { verb: 'Add', appliedStatus: 'available' },
  remove: { verb: 'Remove', appliedStatus: 'served' },
} as const;

interface ZipPreviewSheetProps {
  metroId: string;
  change: ZipChange;
  text: string;
  initialPreview: ZipListPreview;
  onSaved: () => void;
  onClose: () => void;
}

export function ZipPreviewSheet({
  metroId,
  change,
  text,
  initialPreview,
  onSaved,
  onClose,
}: ZipPreviewSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { data: metro } = useMetro(metroId);
  const previewList = usePreviewZipList(metroId);
  const changeZips = useChangeZips(metroId, change);
  const [preview, setPreview] = useState(initialPreview);
  const { verb, appliedStatus } = CHANGES[change];
  const items = preview.items.filter(item => item.status === appliedStatus);
  const selectedIndexes = preview.columns
    .filter(column => column.isSelected)
    .map(column => column.index);
  const needsColumn =
    preview.columns.length > 0 && selectedIndexes.length === 0;
  const countText = formatCount(items.length, 'ZIP code');
  const error = previewList.error ?? changeZips.error;

  function describeEffect(): string {
    if (needsColumn) {
      return 'More than one column could be ZIP codes.';
    }
    if (items.length === 0) {
      return `Nothing in this list can be ${change === 'add' ? 'added' : 'removed'}.`;
    }
    if (metro?.isActive === false) {
      return 'This takes effect when the metro is reactivated.';
    }
    return change === 'add'
      ? describeOpening(preview.waitingCount)
      : describeSuspension(preview.customerCount);
  }

  return (
    <ModalSheet
      isVisible
      title={needsColumn ? 'Choose the columns' : `${countText} to ${change}`}
      subtitle={describeEffect()}
      isDismissible={!changeZips.isPending}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          {items.length > 0 && (
            <AppButton
              label={`${verb} ${countText}`}
              isLoading={changeZips.isPending}
              isDisabled={!isOnline || previewList.isPending}
              onPress={() =>
                changeZips.mutate(
                  items.map(item => item.zip),
                  { onSuccess: onSaved },
                )
              }
            />
          )}
          <AppButton
            variant="text"
            label="Edit the list"
            isDisabled={changeZips.isPending}
            onPress={onClose}
          />
        </>
      }>
      {preview.columns.length > 0 && (
        <ChipGroup role="group" label="Columns with ZIP codes">
          {preview.columns.map(({ index, label, isSelected }) => (
            <ChoiceChip
              key={index}
              label={label}
              isSelected={isSelected}
              isDisabled={!isOnline || previewList.isPending}
              onPress={() =>
                previewList.mutate(
                  { text, columnIndexes: toggleItem(selectedIndexes, index) },
                  { onSuccess: setPreview },
                )
              }
            />
          ))}
        </ChipGroup>
      )}
      <SkippedZipNotices preview={preview} appliedStatus={appliedStatus} />
      {items.length > 0 && <ZipGroups zips={items} />}
    </ModalSheet>
  );
}
