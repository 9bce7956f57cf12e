import Type, { type Static } from 'typebox';
import { Id, Instant, LocalDate, Nullable } from './common';
import { REFERRAL_END_REASONS, REFERRAL_STATES } from './constants';

export const Referral = Type.Object({
  id: Id,
  referrerId: Id,
  inviteeId: Id,
  /** The first word of the invitee's name; null after their deletion. */
  inviteeName: Nullable(Type.String()),
  state: Type.Enum(REFERRAL_STATES),
  /** Why the state is `expired_unqualified`. */
  endReason: Nullable(Type.Enum(REFERRAL_END_REASONS)),
  coins: Type.Integer(),
  signUpDate: LocalDate,
  qualifiedAt: Nullable(Instant),
});
export type Referral = Static<typeof Referral>;
