import type { StackScreenProps } from '@react-navigation/stack';

export type AuthStackParams = {
  Welcome: undefined;
  SignUp: { zip: string };
  SignIn: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParams> =
  StackScreenProps<AuthStackParams, Name>;
