import { LIMITS, STAFF_ROLES } from '@noonplate/contracts/constants';
import { object, string, type StringSchema } from 'yup';
import { createTextSchema, emailSchema, zipSchema } from './fieldSchemas';

function createRangeSchema({
  min,
  max,
}: {
  min: number;
  max: number;
}): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test(
      'range',
      `Enter a number from ${min} to ${max}.`,
      text => Number(text) >= min && Number(text) <= max,
    );
}

const nameSchema = createTextSchema(LIMITS.nameLength).required(
  'Enter a name.',
);

export const METRO_NAME_MESSAGES = { taken: 'Another metro has this name.' };

export const newMetroSchema = object({
  name: nameSchema,
  kitchenZip: zipSchema,
  radiusMiles: createRangeSchema(LIMITS.radiusMiles),
});

export const metroSchema = object({
  name: nameSchema,
  deliveryStart: string().defined(),
  deliveryEnd: string().defined(),
});

/** Not trimmed: a leading tab is an empty cell. */
export const zipListSchema = object({
  text: string()
    .defined()
    .matches(/\S/, 'Paste or type at least one ZIP code.')
    .max(
      LIMITS.zipListLength,
      'This is too long. Paste only the ZIP code column.',
    ),
});

export const staffRoleSchema = object({
  role: string().oneOf(STAFF_ROLES).defined(),
  metroId: string()
    .nullable()
    .defined()
    .when('role', {
      is: 'admin',
      otherwise: schema => schema.required('Choose a metro.'),
    }),
});

export const invitationSchema = object({
  name: nameSchema,
  email: emailSchema,
}).concat(staffRoleSchema);

export const bagCapacitySchema = object({
  bagCapacity: createRangeSchema(LIMITS.bagCapacity).matches(
    /^\d*$/,
    'Enter a whole number.',
  ),
});
