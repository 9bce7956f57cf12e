import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import notifee from 'react-native-notify-kit';
import { ReminderScheduler } from '@/components/notifications/ReminderScheduler';
import { TODAY_QUERY_KEY, WEEK_QUERY_KEY } from '@/hooks/useOrders';
import { createDefaultPush } from '@/platform/native/push';
import { PlatformContext } from '@/platform/PlatformContext';
import { appStore } from '@/store/appStore';
import { clockOffsetMsAtom } from '@/store/serverClock';
import { sessionAtom } from '@/store/session';

jest.useFakeTimers({ now: new Date('2027-03-01T14:00:00Z') });

function buildOrder(dayOfMonth, overrides = {}) {
  return {
    id: String(dayOfMonth),
    date: `2027-03-0${dayOfMonth}`,
    state: 'recommended',
    cutoffAt: `2027-03-0${dayOfMonth}T14:30:00Z`,
    dish: { name: 'Lentil soup' },
    quantity: 1,
    subtotalCents: 1100,
    ...overrides,
  };
}

const applyChange = change =>
  act(async () => {
    change();
    await jest.advanceTimersByTimeAsync(10);
  });

test('scheduled reminders follow swaps, skips, the toggle and sign-out', async () => {
  const triggersById = new Map();
  notifee.cancelAllNotifications.mockImplementation(async () =>
    triggersById.clear(),
  );
  notifee.createTriggerNotification.mockImplementation(
    async ({ id, body }, { timestamp }) =>
      triggersById.set(id, `${new Date(timestamp).toISOString()} ${body}`),
  );
  const queryClient = new QueryClient();
  const setData = (queryKey, data) => {
    queryClient.setQueryDefaults(queryKey, { staleTime: Infinity });
    queryClient.setQueryData(queryKey, data);
  };
  const setWeek = orders =>
    setData(WEEK_QUERY_KEY, { days: orders.map(order => ({ order })) });
  const setToggle = reminders =>
    setData(['notificationSettings'], { reminders });

  setData(TODAY_QUERY_KEY, { order: buildOrder(1) });
  setWeek([buildOrder(2), buildOrder(3), null]);
  setToggle(true);
  // The device's clock is 10 minutes behind the server's.
  appStore.set(clockOffsetMsAtom, 600_000);
  appStore.set(sessionAtom, {
    user: { role: 'customer', onboardingStep: null },
  });
  render(
    <PlatformContext value={{ push: createDefaultPush(jest.fn()) }}>
      <QueryClientProvider client={queryClient}>
        <ReminderScheduler />
      </QueryClientProvider>
    </PlatformContext>,
  );
  await applyChange(() => undefined);
  expect([...triggersById.values()]).toEqual([
    '2027-03-02T13:20:00.000Z Lentil soup, $11.00. Swap or skip until 9:30 AM.',
    '2027-03-03T13:20:00.000Z Lentil soup, $11.00. Swap or skip until 9:30 AM.',
  ]);

  await applyChange(() =>
    setWeek([
      buildOrder(2, { state: 'skipped' }),
      buildOrder(3, {
        state: 'confirmed',
        dish: { name: 'Cobb salad' },
        quantity: 2,
        subtotalCents: 2500,
      }),
    ]),
  );
  expect([...triggersById.values()]).toEqual([
    expect.stringContaining('2 × Cobb salad, $25.00'),
  ]);

  await applyChange(() => setToggle(false));
  expect(triggersById.size).toBe(0);
  await applyChange(() => setToggle(true));
  expect(triggersById.size).toBe(1);
  await applyChange(() => appStore.set(sessionAtom, null));
  expect(triggersById.size).toBe(0);
});
