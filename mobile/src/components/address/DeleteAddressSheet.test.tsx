import { fireEvent, render, screen } from '@testing-library/react-native';
import { useDeleteAddress } from '@/hooks/useAddresses';
import { DeleteAddressSheet } from './DeleteAddressSheet';

jest.mock('@/components/modals/ModalSheet', () => ({
  ModalSheet: ({ footer }) => footer,
}));
jest.mock('@/hooks/useAddresses', () => ({ useDeleteAddress: jest.fn() }));
jest.useFakeTimers();

test.each([
  [true, true, [{ addressId: '1', replacementId: '2' }]],
  [true, false, []],
  [false, false, [{ addressId: '1', replacementId: undefined }]],
])(
  'with isServed %s for the address and %s for the only other, Delete sends %j',
  (isServed, isOtherServed, expectedRequests) => {
    const mutate = jest.fn();
    useDeleteAddress.mockReturnValue({ mutate, isPending: false });
    const address = { id: '1', label: 'home', street: '1 Main St', isServed };
    render(
      <DeleteAddressSheet
        address={address}
        addresses={[address, { ...address, id: '2', isServed: isOtherServed }]}
        onClose={jest.fn()}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Delete address' }));

    expect(mutate.mock.calls.map(([request]) => request)).toEqual(
      expectedRequests,
    );
  },
);
