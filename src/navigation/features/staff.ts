import { StaffMemberScreen } from '@/screens/staff/StaffMemberScreen';
import { StaffScreen } from '@/screens/staff/StaffScreen';

import type { ScreenDefinition } from '../types';

export type StaffParamList = {
  Staff: undefined;
  StaffMember: { staffId: string };
};

const permission = 'manageBusiness';

export const staffScreens: ScreenDefinition[] = [
  { name: 'Staff', component: StaffScreen, path: 'staff', permission },
  { name: 'StaffMember', component: StaffMemberScreen, path: 'staff/:staffId', permission },
];
