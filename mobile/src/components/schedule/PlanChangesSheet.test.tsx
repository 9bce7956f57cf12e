import { act, renderHook, screen } from '@testing-library/react-native';
import { useShowPlanChanges } from '@/hooks/useShowPlanChanges';
import { appStore } from '@/store/appStore';
import { sessionAtom } from '@/store/session';
import { PlanChangesSheet } from './PlanChangesSheet';

jest.mock('@/components/modals/ModalSheet', () => ({
  ModalSheet: ({ footer }) => footer,
}));
jest.mock('@/hooks/useCurrentUser', () => ({
  useCurrentUser: () => ({
    data: jest.requireActual('@/hooks/useSession').useSession().user,
  }),
}));
jest.useFakeTimers();

const CHANGES = { changedOrders: [], unplannedDates: ['2027-03-09'] };

const setSessionUser = id =>
  appStore.set(sessionAtom, { token: `token-${id}`, user: { id } });

test("the next user sees neither the previous user's open sheet nor their late response", () => {
  setSessionUser('1');
  const { result } = renderHook(useShowPlanChanges, {
    wrapper: ({ children }) => (
      <>
        {children}
        <PlanChangesSheet />
      </>
    ),
  });
  const showPlanChanges = result.current;
  act(() => showPlanChanges('Address saved', CHANGES));
  expect(screen.getByText('Done')).toBeOnTheScreen();

  act(() => setSessionUser('2'));
  expect(screen.queryByText('Done')).toBeNull();

  act(() => showPlanChanges('Address saved', CHANGES));
  expect(screen.queryByText('Done')).toBeNull();
});
