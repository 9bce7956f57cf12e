/** A Monday. Daylight saving time starts on the following Sunday. */
export const TODAY = '2027-03-08';
export const TOMORROW = '2027-03-09';

export const NEW_YORK = {
  name: 'New York',
  zip: '10001',
  timezone: 'America/New_York',
};
export const LOS_ANGELES = {
  name: 'Los Angeles',
  zip: '90012',
  timezone: 'America/Los_Angeles',
};
export const UNSERVED_ZIP = '59718';

export const TEST_PASSWORD = 'test-password';
