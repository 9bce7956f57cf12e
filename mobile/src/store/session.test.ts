import { appStore } from './appStore';
import { endSession, getUnconfirmedTopUpKey, sessionAtom } from './session';

test.each([
  ['signed_out', true],
  ['expired', true],
  ['account_deleted', false],
])(
  'endSession with reason %s keeps an unconfirmed top-up: %s',
  async (reason, isKept) => {
    const key = getUnconfirmedTopUpKey('7');
    const storedKeys = new Set([key]);
    appStore.set(sessionAtom, { token: 'token', user: { id: '7' } });

    await endSession(
      {
        tokenStorage: { removeToken: jest.fn() },
        cacheStorage: {
          removeItem: async removedKey => storedKeys.delete(removedKey),
        },
      },
      reason,
    );

    expect(storedKeys.has(key)).toBe(isKept);
  },
);
