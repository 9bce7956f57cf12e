import { fireEvent, render, screen } from '@testing-library/react-native';
import { usePauseSchedule } from '@/hooks/useSchedule';
import { PauseSheet } from './PauseSheet';

jest.mock('@/components/modals/ModalSheet', () => ({
  ModalSheet: ({ children }) => children,
}));
jest.mock('@/hooks/useSchedule', () => ({ usePauseSchedule: jest.fn() }));
jest.mock('@/hooks/useServerNow', () => ({ useHasTimePassed: () => false }));
jest.useFakeTimers();

const TODAY = {
  date: '2027-12-01',
  dayEndsAt: '2027-12-02T05:00:00.000Z',
  order: null,
};

test.each([
  ['2027-12-20', { startDate: '2027-12-20', endDate: '2028-01-02' }],
  ['2027-11-28', { startDate: '2027-12-01', endDate: '2027-12-14' }],
])(
  'on December 1, "2 weeks" changes a pause from %s to %j',
  (startDate, expectedRequest) => {
    const mutate = jest.fn();
    usePauseSchedule.mockReturnValue({ mutate, isPending: false });
    render(
      <PauseSheet
        today={TODAY}
        pause={{ startDate, endDate: '2027-12-27' }}
        onClose={jest.fn()}
      />,
    );

    fireEvent.press(screen.getByText('2 weeks'));

    expect(mutate.mock.lastCall[0]).toEqual(expectedRequest);
  },
);
