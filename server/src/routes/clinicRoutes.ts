import * as clinicController from '../controllers/clinicController';
import { defineRoute } from '../http/route';
import {
  medicalRecordQuery,
  medicalRecordResponse,
  visitResponse,
  vitalsResponse,
} from '../schemas/clinicSchemas';
import { idParams } from '../schemas/commonSchemas';

export const clinicRoutes = [
  defineRoute({
    method: 'get',
    path: '/pets/{id}/medical-record',
    summary: "Get one page of a pet's medical record, from every branch",
    access: 'useMedicalRecords',
    params: idParams,
    query: medicalRecordQuery,
    response: medicalRecordResponse,
    controller: clinicController.getMedicalRecord,
  }),
  defineRoute({
    method: 'get',
    path: '/pets/{id}/vitals',
    summary: "List a pet's latest vital signs",
    access: 'useMedicalRecords',
    params: idParams,
    response: vitalsResponse,
    controller: clinicController.getVitals,
  }),
  defineRoute({
    method: 'get',
    path: '/visits/{id}',
    summary: 'Get the clinical content of a visit',
    access: 'useMedicalRecords',
    params: idParams,
    response: visitResponse,
    controller: clinicController.getVisit,
  }),
];
