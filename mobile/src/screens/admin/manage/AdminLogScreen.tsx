import type { AdminLogEntry } from '@noonplate/contracts';
import type { AdminAction } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/base/Icon';
import { SettingsRow } from '@/components/base/SettingsRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useAdminLog } from '@/hooks/useAdminLog';
import { formatLocalDate } from '@/utils/localDate';
import { formatLocalTime } from '@/utils/localTime';

const ACTION_ICONS: Record<AdminAction, IconName> = {
  metro_created: 'map',
  metro_updated: 'edit-2',
  metro_deactivated: 'power',
  metro_reactivated: 'power',
  zips_added: 'plus',
  zips_removed: 'minus',
  staff_invited: 'user-plus',
  staff_updated: 'user',
  staff_deactivated: 'user-x',
  staff_reactivated: 'user-check',
  duty_changed: 'truck',
  order_reassigned: 'repeat',
  order_failed: 'x-circle',
  order_credited: 'dollar-sign',
  report_answered: 'corner-up-left',
  thread_answered: 'message-circle',
  thread_closed: 'check-circle',
  refund_paid: 'dollar-sign',
  messages_retried: 'send',
  messages_discarded: 'trash-2',
};

function formatDetails(entry: AdminLogEntry): string {
  return [
    entry.customerName && `Customer: ${entry.customerName}`,
    entry.note,
    `By ${entry.adminName ?? 'a server command'}`,
    `${formatLocalDate(entry.date, 'shortWithYear')} · ${formatLocalTime(entry.localTime)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function AdminLogScreen(): ReactElement {
  const query = useAdminLog();
  return (
    <StackScreenLayout isScrollable={false} title="Audit log">
      <PagedList<AdminLogEntry>
        query={query}
        gap={0}
        getItemKey={entry => entry.id}
        renderItem={entry => (
          <SettingsRow
            icon={ACTION_ICONS[entry.action]}
            title={entry.summary}
            subtitle={formatDetails(entry)}
          />
        )}
        emptyView={
          <EmptyView
            icon="file-text"
            title="Nothing recorded yet"
            message="Every change that an admin makes will show up here."
          />
        }
      />
    </StackScreenLayout>
  );
}
