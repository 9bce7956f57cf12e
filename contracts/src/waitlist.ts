import Type, { type Static } from 'typebox';
import { EmailInput, ZipInput } from './common';

export const WaitlistEntry = Type.Object({ email: EmailInput, zip: ZipInput });
export type WaitlistEntry = Static<typeof WaitlistEntry>;
