import { AppState } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { createDefaultPush } from './push';

jest.useFakeTimers();

const listNotifications = jest.fn();
const REMINDER = { id: 'reminder-7', title: "Today's meal", body: 'Soup' };

beforeEach(() => {
  AppState.currentState = 'active';
  listNotifications.mockResolvedValue({ items: [] });
  notifee.getInitialNotification.mockResolvedValue(null);
});
afterEach(() => jest.clearAllTimers());

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'blocked'],
])(
  'register maps %s to %s, without a device token',
  async (status, expectedPermission) => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await createDefaultPush(listNotifications).register()).toEqual({
      permission: expectedPermission,
      deviceToken: null,
    });
  },
);

test('polling delivers each new unmuted notification once, and continues after a failed request', async () => {
  const oldItem = { id: '9', kind: 'order_paid' };
  listNotifications
    .mockResolvedValueOnce({ items: [oldItem] })
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue({
      items: [
        { id: '12', kind: 'meal_reminder' },
        { id: '11', kind: 'dish_replaced', isMuted: true },
        { id: '10', kind: 'delivered' },
        oldItem,
      ],
    });
  const listener = jest.fn();
  createDefaultPush(listNotifications).onMessage(listener);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener.mock.calls).toMatchObject([
    [{ kind: 'delivered', isOpened: false }],
  ]);
});

test('polling stops in the background and after unsubscribing', async () => {
  const unsubscribe = createDefaultPush(listNotifications).onMessage(jest.fn());
  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(60_000);
  AppState.currentState = 'active';
  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listNotifications).toHaveBeenCalledTimes(1);
});

test.each([
  ['a background event', true, null],
  ['the initial notification', false, { notification: REMINDER }],
  ['both', true, { notification: REMINDER }],
])(
  'a press before subscription that is reported as %s is delivered once',
  async (_, hasEvent, initialNotification) => {
    notifee.getInitialNotification.mockResolvedValue(initialNotification);
    const push = createDefaultPush(listNotifications);
    if (hasEvent) {
      await notifee.onBackgroundEvent.mock.lastCall[0]({
        type: EventType.PRESS,
        detail: { notification: REMINDER },
      });
    }
    const listener = jest.fn();
    push.onMessage(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toMatchObject([
      [{ kind: 'meal_reminder', orderId: '7', isOpened: true }],
    ]);
  },
);

test('concurrent replaceReminders calls apply in call order', async () => {
  const push = createDefaultPush(listNotifications);
  await Promise.all([
    push.replaceReminders([
      { orderId: '7', deviceTimeMs: Date.now() + 60_000 },
    ]),
    push.replaceReminders([]),
  ]);

  expect(
    notifee.cancelAllNotifications.mock.invocationCallOrder[1],
  ).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});
