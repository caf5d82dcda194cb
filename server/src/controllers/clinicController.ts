import type { MedicalRecordParts } from '../domain/clinic/medicalRecord';
import type { ControllerRequest } from '../http/route';
import type {
  MedicalRecordQuery,
  MedicalRecordResponse,
  VitalsResponse,
} from '../schemas/clinicSchemas';
import type { IdParams } from '../schemas/commonSchemas';
import {
  getMedicalRecordPage,
  getVisitContent,
  getVitalsHistory,
} from '../services/clinic/medicalRecordService';
import { runReadTransaction } from '../services/transactions';

export function getMedicalRecord({
  context,
  params,
  query,
}: ControllerRequest<{
  params: IdParams;
  query: MedicalRecordQuery;
}>): Promise<MedicalRecordResponse> {
  return runReadTransaction(context, (readContext) =>
    getMedicalRecordPage(readContext, params.id, query),
  );
}

export function getVitals({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<VitalsResponse> {
  return runReadTransaction(context, (readContext) => getVitalsHistory(readContext, params.id));
}

export function getVisit({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<MedicalRecordParts> {
  return runReadTransaction(context, (readContext) => getVisitContent(readContext, params.id));
}
