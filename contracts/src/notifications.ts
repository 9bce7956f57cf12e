import Type, { type Static } from 'typebox';
import { LIMITS } from './constants';

export const DeviceRequest = Type.Object({
  token: Type.String({
    maxLength: LIMITS.deviceTokenLength,
    pattern: '^[!-~]+$',
  }),
});
export type DeviceRequest = Static<typeof DeviceRequest>;
