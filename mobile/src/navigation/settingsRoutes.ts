import type { CompositeScreenProps } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CustomerStackParams } from './customerRoutes';

export type SettingsStackParams = {
  SettingsMenu: undefined;
  Profile: undefined;
  Password: undefined;
  ForgotPassword: undefined;
  Phone: undefined;
  RemovePhone: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

/** The parent's routes exist only for a customer who has completed onboarding. */
export type SettingsScreenProps<Name extends keyof SettingsStackParams> =
  CompositeScreenProps<
    StackScreenProps<SettingsStackParams, Name>,
    StackScreenProps<CustomerStackParams>
  >;
