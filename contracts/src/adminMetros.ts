import Type, { type Static } from 'typebox';
import { Id, LocalTime } from './common';

export const Metro = Type.Object({
  id: Id,
  name: Type.String(),
  timezone: Type.String(),
  kitchenZip: Type.String(),
  deliveryStart: LocalTime,
  deliveryEnd: LocalTime,
  isActive: Type.Boolean(),
  zipCount: Type.Integer(),
});
export type Metro = Static<typeof Metro>;
