import type { Menu, MenuCalendar } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { SettingsRow } from '@/components/base/SettingsRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { TitledSection } from '@/components/layout/TitledSection';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useCopyMenus, useLoadMenu } from '@/hooks/useMenus';
import { showErrorToast, showToast } from '@/store/toasts';
import {
  formatLocalDate,
  formatRelativeDate,
  shiftLocalDate,
} from '@/utils/localDate';
import { createWeekCopyRequest } from '@/utils/menuDraft';
import { formatCount } from '@/utils/text';

interface CopySheetProps {
  calendar: MenuCalendar;
  /** The selected date's menu. */
  menu: Menu;
  onCopyDay: (sourceMenu: Menu) => void;
  onClose: () => void;
}

function formatDateRange(firstDate: string, dayCount: number): string {
  return [...new Set([firstDate, shiftLocalDate(firstDate, dayCount - 1)])]
    .map(date => formatLocalDate(date, 'monthDay'))
    .join(' to ');
}

export function CopySheet({
  calendar,
  menu: { date, isPastCutoff },
  onCopyDay,
  onClose,
}: CopySheetProps): ReactElement {
  const loadMenu = useLoadMenu();
  const copyMenus = useCopyMenus();
  // Fixed while the sheet is open, so that a retry cannot publish a later week.
  const [weekRequest] = useState(() => createWeekCopyRequest(calendar, date));
  const [isConfirmingWeek, setIsConfirmingWeek] = useState(false);
  const sourceDays = calendar.days.filter(
    day => !isPastCutoff && day.dishCount > 0 && day.date !== date,
  );

  if (weekRequest && isConfirmingWeek) {
    const { sourceDate, targetDate, dayCount } = weekRequest;
    return (
      <ConfirmSheet
        isVisible
        title="Copy a whole week?"
        message={`The menus of ${formatDateRange(sourceDate, dayCount)} will be published for ${formatDateRange(targetDate, dayCount)}, with their usual caps. Days that already have a menu keep it.`}
        confirmLabel="Copy and publish"
        cancelLabel="Not now"
        requiresConnection
        isLoading={copyMenus.isPending}
        error={copyMenus.error}
        onConfirm={() =>
          copyMenus.mutate(weekRequest, {
            onSuccess: ({ publishedDates }) => {
              onClose();
              showToast(
                publishedDates.length > 0
                  ? {
                      tone: 'success',
                      message: `${formatCount(publishedDates.length, 'menu')} published.`,
                    }
                  : { message: 'That week had no menus left to copy.' },
              );
            },
          })
        }
        onClose={onClose}
      />
    );
  }

  return (
    <ModalSheet isVisible title="Copy menus" onClose={onClose}>
      {!weekRequest && sourceDays.length === 0 && (
        <EmptyView
          icon="check-circle"
          title="Every day has a menu"
          message="Pick a later day to add another day's dishes to it."
        />
      )}
      {weekRequest && (
        <SettingsRow
          icon="repeat"
          title="Copy a whole week"
          subtitle={`Fill ${formatDateRange(weekRequest.targetDate, weekRequest.dayCount)} from the week before`}
          isDisabled={loadMenu.isPending}
          onPress={() => setIsConfirmingWeek(true)}
        />
      )}
      {sourceDays.length > 0 && (
        <TitledSection
          title={`Add dishes to ${formatLocalDate(date, 'short')} from`}>
          {sourceDays.map(day => (
            <SettingsRow
              key={day.date}
              icon="copy"
              title={formatRelativeDate(day.date, calendar.today)}
              subtitle={formatCount(day.dishCount, 'dish', 'dishes')}
              trailing={
                loadMenu.isPending &&
                loadMenu.variables === day.date && <ActivityIndicator />
              }
              isDisabled={loadMenu.isPending}
              onPress={() =>
                loadMenu.mutate(day.date, {
                  onSuccess: menu => {
                    onClose();
                    onCopyDay(menu);
                  },
                  onError: showErrorToast,
                })
              }
            />
          ))}
        </TitledSection>
      )}
    </ModalSheet>
  );
}
