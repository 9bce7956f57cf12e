import Type, {
  type Static,
  type TObject,
  type TArray,
  type TSchema,
  type TString,
  type TUnsafe,
} from 'typebox';
import {
  EMAIL_PATTERN,
  type ErrorCode,
  FIELD_ERROR_CODES,
  LIMITS,
  LOCAL_TIME_PATTERN,
  ZIP_PATTERN,
} from './constants';

export const Id = Type.String({ pattern: '^[1-9][0-9]{0,14}$' });
export const LocalDate = Type.String({ format: 'date' });
export const LocalTime = Type.String({ pattern: LOCAL_TIME_PATTERN.source });
export const Instant = Type.String({ format: 'date-time' });
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const Quantity = Type.Integer({
  minimum: LIMITS.quantity.min,
  maximum: LIMITS.quantity.max,
});
export const ZipInput = Type.String({
  maxLength: 20,
  pattern: ZIP_PATTERN.source,
});
export const EmailInput = Type.String({
  maxLength: LIMITS.emailLength,
  pattern: EMAIL_PATTERN.source,
});

/** Uses a type array: the response serializer would run a validator for each `anyOf`. */
export function Nullable<T extends TSchema>(
  schema: T,
): TUnsafe<Static<T> | null> {
  const keywords: { type?: string; enum?: unknown[] } = { ...schema };
  return Type.Unsafe<Static<T> | null>(
    keywords.enum
      ? { enum: [...keywords.enum, null] }
      : { ...keywords, type: [keywords.type, 'null'] },
  );
}

/** A string with at least one visible character. */
export function RequiredText(maxLength: number): TString {
  return Type.String({ maxLength, pattern: '[^\\s\\p{C}]' });
}

export function Page<T extends TSchema>(
  item: T,
): TObject<{ items: TArray<T>; nextCursor: TUnsafe<string | null> }> {
  return Type.Object({
    items: Type.Array(item),
    nextCursor: Nullable(Type.String()),
  });
}
export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const IdParams = Type.Object({ id: Id });
export const DateParams = Type.Object({ date: LocalDate });

export const PageQuery = Type.Object({
  cursor: Type.Optional(Id),
  limit: Type.Optional(
    Type.Integer({ minimum: 1, maximum: LIMITS.pageSize.max }),
  ),
});
export type PageQuery = Static<typeof PageQuery>;

export const IdempotencyHeaders = Type.Object({
  'idempotency-key': Type.String({ pattern: '^[ -~]{1,128}$' }),
});

export const OptionalIdempotencyHeaders = Type.Partial(IdempotencyHeaders);

export const SignatureQuery = Type.Object({
  expires: Type.Optional(Type.String({ maxLength: 16 })),
  signature: Type.Optional(Type.String({ maxLength: 128 })),
});
export type SignatureQuery = Static<typeof SignatureQuery>;

export const NoContent = Type.Null();

export const ErrorResponse = Type.Object({
  code: Type.Unsafe<ErrorCode>(Type.String()),
  message: Type.String(),
  fields: Type.Optional(
    Type.Record(Type.String(), Type.Enum(FIELD_ERROR_CODES)),
  ),
});
export type ErrorResponse = Static<typeof ErrorResponse>;
