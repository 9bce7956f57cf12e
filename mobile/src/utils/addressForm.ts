import type { AddressRequest } from '@noonplate/contracts';
import { ADDRESS_LABELS, LIMITS } from '@noonplate/contracts/constants';
import { type InferType, object, string } from 'yup';
import { createTextSchema, zipSchema } from './fieldSchemas';
import { parseZip } from './zip';

export const addressSchema = object({
  label: string().oneOf(ADDRESS_LABELS).defined(),
  street: createTextSchema(LIMITS.streetLength).required(
    'Enter your street address.',
  ),
  unit: createTextSchema(LIMITS.unitLength),
  zip: zipSchema,
  instructions: createTextSchema(LIMITS.instructionsLength),
  windowStart: string().defined(),
  windowEnd: string().defined(),
});
export type AddressValues = InferType<typeof addressSchema>;

export function createAddressValues(zip: string | null): AddressValues {
  return {
    label: 'home',
    street: '',
    unit: '',
    zip: zip ?? '',
    instructions: '',
    windowStart: '12:00',
    windowEnd: '13:00',
  };
}

export function convertToAddressValues(address: AddressRequest): AddressValues {
  return {
    label: address.label,
    street: address.street,
    unit: address.unit ?? '',
    zip: parseZip(address.zip) ?? address.zip,
    instructions: address.instructions ?? '',
    windowStart: address.windowStart,
    windowEnd: address.windowEnd,
  };
}

// The server collapses whitespace when it saves an address.
function serializeAddress(address: AddressRequest): string {
  return JSON.stringify(
    Object.values(convertToAddressValues(address)).map(value =>
      value.replace(/\s+/g, ' '),
    ),
  );
}

export function isSameAddress(
  first: AddressRequest,
  second: AddressRequest,
): boolean {
  return serializeAddress(first) === serializeAddress(second);
}
