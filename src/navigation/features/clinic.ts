import { ChargeDetailScreen } from '@/screens/clinic/ChargeDetailScreen';
import { ClinicScreen } from '@/screens/clinic/ClinicScreen';
import { DoctorFeesScreen } from '@/screens/clinic/DoctorFeesScreen';
import { ExaminationScreen } from '@/screens/clinic/ExaminationScreen';
import { InpatientsScreen } from '@/screens/clinic/InpatientsScreen';
import { MedicalRecordScreen } from '@/screens/clinic/MedicalRecordScreen';
import { VisitScreen } from '@/screens/clinic/VisitScreen';
import { WalkInScreen } from '@/screens/clinic/WalkInScreen';

import type { ScreenDefinition } from '../types';

export type ClinicParamList = {
  Clinic: undefined;
  WalkIn: { petId?: string } | undefined;
  Visit: { visitId: string };
  Examination: { visitId: string };
  Inpatients: undefined;
  MedicalRecord: { petId: string };
  DoctorFees: { staffId?: string } | undefined;
  ChargeDetail: { chargeId: string };
};

const permission = 'useMedicalRecords';

export const clinicScreens: ScreenDefinition[] = [
  { name: 'Clinic', component: ClinicScreen, path: 'clinic', permission },
  { name: 'WalkIn', component: WalkInScreen, path: 'clinic/walk-in', permission: 'manageBookings' },
  { name: 'Visit', component: VisitScreen, path: 'visits/:visitId', section: 'Clinic', permission },
  {
    name: 'Examination',
    component: ExaminationScreen,
    path: 'visits/:visitId/examination',
    section: 'Clinic',
    permission,
  },
  { name: 'Inpatients', component: InpatientsScreen, path: 'clinic/inpatients', permission },
  { name: 'MedicalRecord', component: MedicalRecordScreen, path: 'pets/:petId/record', permission },
  {
    name: 'DoctorFees',
    component: DoctorFeesScreen,
    path: 'doctor-fees',
    section: 'Staff',
    permission: 'manageBusiness',
  },
  {
    name: 'ChargeDetail',
    component: ChargeDetailScreen,
    path: 'charges/:chargeId',
    section: 'Clinic',
    permission,
  },
];
