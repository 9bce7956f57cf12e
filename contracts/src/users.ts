import Type, { type Static } from 'typebox';
import { Id, Instant, Nullable } from './common';
import { ONBOARDING_STEPS, ROLES } from './constants';

export const User = Type.Object({
  id: Id,
  role: Type.Enum(ROLES),
  email: Type.String(),
  /** In E.164 form. */
  phone: Nullable(Type.String()),
  hasPassword: Type.Boolean(),
  name: Type.String(),
  referralCode: Type.String(),
  referredBy: Nullable(Id),
  createdAt: Instant,
  deletedAt: Nullable(Instant),
  /** The ZIP entered at sign-up. */
  zip: Nullable(Type.String()),
  /** The metro of a chef or courier. */
  metroName: Nullable(Type.String()),
  /** The first incomplete step; null for staff and after consent. */
  onboardingStep: Nullable(Type.Enum(ONBOARDING_STEPS)),
});
export type User = Static<typeof User>;
