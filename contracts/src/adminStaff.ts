import Type, { type Static } from 'typebox';
import { EmailInput, Id, Nullable, RequiredText } from './common';
import { LIMITS, STAFF_ROLES } from './constants';

export const StaffMember = Type.Object({
  id: Id,
  role: Type.Enum(STAFF_ROLES),
  name: Type.String(),
  email: Type.String(),
  phone: Nullable(Type.String()),
  metroId: Nullable(Id),
  metroName: Nullable(Type.String()),
  status: Type.Enum(['active', 'invited', 'invitation_expired', 'deactivated']),
  /** A courier's portions per trip. */
  bagCapacity: Nullable(Type.Integer()),
});
export type StaffMember = Static<typeof StaffMember>;

export const StaffRoleRequest = Type.Object({
  role: Type.Enum(STAFF_ROLES),
  /** Required for a chef or courier; ignored for an admin. */
  metroId: Type.Optional(Nullable(Id)),
});
export type StaffRoleRequest = Static<typeof StaffRoleRequest>;

export const InvitationRequest = Type.Object({
  ...StaffRoleRequest.properties,
  name: RequiredText(LIMITS.nameLength),
  email: EmailInput,
});
export type InvitationRequest = Static<typeof InvitationRequest>;

export const BagCapacityRequest = Type.Object({
  bagCapacity: Type.Integer({
    minimum: LIMITS.bagCapacity.min,
    maximum: LIMITS.bagCapacity.max,
  }),
});
