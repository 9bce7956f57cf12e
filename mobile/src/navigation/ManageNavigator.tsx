import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AdminLogScreen } from '@/screens/admin/manage/AdminLogScreen';
import { EditMetroScreen } from '@/screens/admin/manage/EditMetroScreen';
import { InviteStaffScreen } from '@/screens/admin/manage/InviteStaffScreen';
import { MetroScreen } from '@/screens/admin/manage/MetroScreen';
import { NewMetroScreen } from '@/screens/admin/manage/NewMetroScreen';
import { StaffScreen } from '@/screens/admin/manage/StaffScreen';
import { StaffMemberScreen } from '@/screens/admin/manage/StaffMemberScreen';
import { StaffRoleScreen } from '@/screens/admin/manage/StaffRoleScreen';
import { WaitlistDemandScreen } from '@/screens/admin/manage/WaitlistDemandScreen';
import { ZipListScreen } from '@/screens/admin/manage/ZipListScreen';
import type { ManageStackParams } from './manageRoutes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

const Stack = createStackNavigator<ManageStackParams>();

export function ManageNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="NewMetro" component={NewMetroScreen} />
      <Stack.Screen name="Metro" component={MetroScreen} />
      <Stack.Screen name="EditMetro" component={EditMetroScreen} />
      <Stack.Screen name="ZipList" component={ZipListScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
      <Stack.Screen name="StaffRole" component={StaffRoleScreen} />
      <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
      <Stack.Screen name="WaitlistDemand" component={WaitlistDemandScreen} />
      <Stack.Screen name="AdminLog" component={AdminLogScreen} />
    </Stack.Navigator>
  );
}
