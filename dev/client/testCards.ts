/** Card numbers by the result of a charge at the fake payment gateway. */
export const TEST_CARD_NUMBERS = {
  approved: '4242424242424242',
  declined: '4000000000000002',
} as const;
