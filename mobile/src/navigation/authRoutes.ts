import type { StackScreenProps } from '@react-navigation/stack';

export type AuthStackParams = {
  Welcome: undefined;
  SignUp: { zip: string };
  SignIn: { email: string } | undefined;
  PhoneSignIn: undefined;
  ResetPassword: { email: string };
  AcceptInvitation: { invitationCode: string } | undefined;
  Waitlist: { zip: string; locationName: string };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> =
  StackScreenProps<AuthStackParams, Name>;
