import type { Metro, Overview } from '@noonplate/contracts';
import type { IconName } from '@/components/base/Icon';
import { DELIVERY_PROBLEM_LABELS } from '@/constants/courierLabels';
import type { OtherMetro } from '@/hooks/useOverview';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { formatLocalDate, shiftLocalDate } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

interface AttentionRow {
  key: string;
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export interface AttentionActions {
  navigation: AdminTabScreenProps<'Overview'>['navigation'];
  openLateJobs: () => void;
  openMissingMenus: () => void;
  selectMetro: (metroId: string) => void;
}

// A later missing menu appears only in its own metro's list.
const OTHER_METRO_MENU_DAY_COUNT = 2;

/** Returns no row when `count` is 0. */
function buildCountRows(
  count: number,
  noun: string,
  row: Pick<AttentionRow, 'icon' | 'subtitle' | 'onPress'>,
): AttentionRow[] {
  return count > 0
    ? [{ ...row, key: noun, title: formatCount(count, noun) }]
    : [];
}

/** Returns an empty string when the metro needs no attention. */
function describeMetro(
  { attention, isError }: OtherMetro,
  today: string,
): string {
  if (isError) {
    return "We couldn't check this metro";
  }
  if (!attention) {
    return '';
  }
  const { needsCourier, overduePickupCount, unassignedCount, lateCount } =
    attention;
  const menuDate = attention.missingMenuDates.find(
    date => date <= shiftLocalDate(today, OTHER_METRO_MENU_DAY_COUNT),
  );
  return [
    needsCourier && 'No courier on duty',
    overduePickupCount > 0 && formatCount(overduePickupCount, 'overdue pickup'),
    unassignedCount > 0 && formatCount(unassignedCount, 'unassigned order'),
    lateCount > 0 && formatCount(lateCount, 'late order'),
    menuDate && `No menu for ${formatLocalDate(menuDate, 'monthDay')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Sorted by urgency. */
export function buildAttentionRows(
  metro: Metro,
  { date, attention, chefs }: Overview,
  otherMetros: OtherMetro[],
  { navigation, openLateJobs, openMissingMenus, selectMetro }: AttentionActions,
): AttentionRow[] {
  const openInbox = (): void =>
    navigation.navigate('Support', { status: 'waiting' });
  const openCouriers = (): void =>
    navigation.navigate('Dispatch', { filter: undefined });
  const dutyRow: AttentionRow = {
    key: 'duty',
    icon: 'truck',
    title: 'No courier on duty',
    subtitle: "Put one on duty for today's orders",
    onPress: openCouriers,
  };
  const chefRow: AttentionRow = {
    key: 'chef',
    icon: 'coffee',
    title: 'No chef',
    subtitle: 'Invite one to cook the planned meals',
    onPress: () =>
      navigation.navigate('ManageStack', {
        screen: 'InviteStaff',
        params: { role: 'chef', metroId: metro.id },
      }),
  };
  return [
    ...buildCountRows(attention.urgentThreadCount, 'urgent conversation', {
      icon: 'alert-triangle',
      subtitle: 'Possible allergic reaction',
      onPress: openInbox,
    }),
    ...buildCountRows(attention.lateJobs.length, 'late background job', {
      icon: 'activity',
      subtitle: 'Charges, runs or messages may be waiting',
      onPress: openLateJobs,
    }),
    ...attention.openReports.map(({ orderId, ...report }): AttentionRow => ({
      key: `report ${report.id}`,
      icon: 'flag',
      title: `“${DELIVERY_PROBLEM_LABELS[report.problem]}”`,
      subtitle: `${report.courierName} · Order ${report.orderCode}`,
      onPress: () => navigation.navigate('AdminOrder', { orderId }),
    })),
    ...(attention.needsCourier ? [dutyRow] : []),
    ...buildCountRows(attention.overduePickupCount, 'overdue pickup', {
      icon: 'shopping-bag',
      subtitle: 'Call the courier to check',
      onPress: openCouriers,
    }),
    ...buildCountRows(attention.unassignedCount, 'unassigned order', {
      icon: 'package',
      subtitle: 'Waiting for a courier',
      onPress: () => navigation.navigate('Dispatch', { filter: 'unassigned' }),
    }),
    ...buildCountRows(attention.lateCount, 'late order', {
      icon: 'clock',
      subtitle: 'Reassign or refund',
      onPress: () => navigation.navigate('Dispatch', { filter: 'late' }),
    }),
    ...otherMetros
      .map((otherMetro): AttentionRow => ({
        key: `metro ${otherMetro.id}`,
        icon: 'map',
        title: otherMetro.name,
        subtitle: describeMetro(otherMetro, date),
        onPress: () => selectMetro(otherMetro.id),
      }))
      .filter(row => row.subtitle !== ''),
    ...buildCountRows(attention.unknownPaymentCount, 'unconfirmed payment', {
      icon: 'credit-card',
      subtitle: "The card processor hasn't answered",
      onPress: () => navigation.navigate('UnknownPayments'),
    }),
    ...buildCountRows(attention.nonUrgentThreadCount, 'waiting conversation', {
      icon: 'message-circle',
      subtitle: 'Reply in Support',
      onPress: openInbox,
    }),
    ...(chefs.length === 0 &&
    attention.missingMenuDates.length === 0 &&
    metro.isActive
      ? [chefRow]
      : []),
    ...buildCountRows(attention.missingMenuDates.length, 'missing menu', {
      icon: 'calendar',
      subtitle:
        chefs.length > 0 ? 'Remind a chef to publish' : 'Invite a chef first',
      onPress: chefs.length > 0 ? openMissingMenus : chefRow.onPress,
    }),
    ...buildCountRows(attention.undeliverableMessageCount, 'unsent message', {
      icon: 'mail',
      subtitle: 'Retry or discard',
      onPress: () => navigation.navigate('UndeliverableMessages'),
    }),
    ...buildCountRows(attention.manualRefundCount, 'unpaid refund', {
      icon: 'dollar-sign',
      subtitle: 'Pay by hand, then mark as paid',
      onPress: () => navigation.navigate('ManualRefunds'),
    }),
  ];
}
