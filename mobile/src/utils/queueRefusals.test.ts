import { describeRefusals } from './queueRefusals';

function buildEntry(orderCode, type, refusalCode) {
  return { orderId: orderCode, orderCode, action: { type }, refusalCode };
}

test("describeRefusals groups orders by their latest entry's action and cause", () => {
  expect(
    describeRefusals(
      [
        buildEntry('A', 'start', 'invalid_state'),
        buildEntry('A', 'deliver', 'invalid_state'),
        buildEntry('B', 'deliver', 'not_found'),
        buildEntry('C', 'deliver', 'invalid_state'),
        buildEntry('D', 'deliver', 'invalid_state'),
        buildEntry('E', 'fail', 'invalid_state'),
      ],
      [{ id: 'D', state: 'failed', failReason: 'allergen_conflict' }],
    ).map(({ title, message }) => [title, message.split('.')[0]]),
  ).toEqual([
    [
      "Orders A, C weren't marked delivered",
      'Your update reached us after the refund',
    ],
    ["Order B wasn't marked delivered", 'Dispatch had changed your run'],
    [
      "Order D wasn't marked delivered",
      'The dish was recalled for an allergy, and must not be eaten',
    ],
    [
      "Order E wasn't marked as failed",
      "That run has ended, so there's nothing more to do",
    ],
  ]);
});
