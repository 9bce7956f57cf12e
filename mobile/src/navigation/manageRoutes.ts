import type {
  MetroDetail,
  StaffMember,
  StaffRoleRequest,
} from '@noonplate/contracts';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ZipChange } from '@/services/metroService';

export type ManageStackParams = {
  NewMetro: { kitchenZip: string } | undefined;
  Metro: { metroId: string };
  EditMetro: { metro: MetroDetail };
  ZipList: { metroId: string; change: ZipChange; initialText?: string };
  Staff: undefined;
  StaffMember: { userId: string };
  StaffRole: { member: StaffMember };
  InviteStaff: Partial<StaffRoleRequest>;
  WaitlistDemand: undefined;
  AdminLog: undefined;
};

export type ManageScreenProps<Name extends keyof ManageStackParams> =
  StackScreenProps<ManageStackParams, Name>;
