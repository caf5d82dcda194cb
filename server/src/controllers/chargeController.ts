import type { DoctorFeesInput } from '../domain/charges/doctorFeeInputs';
import type { WriteOffInput } from '../domain/charges/writeOffInput';
import type { ControllerRequest } from '../http/route';
import type { ChargeDetailResponse } from '../schemas/chargeSchemas';
import type { IdParams } from '../schemas/commonSchemas';
import { getChargeDetail } from '../services/charges/chargeDetailService';
import * as doctorFeeService from '../services/charges/doctorFeeService';
import * as writeOffService from '../services/charges/writeOffService';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

export function getCharge({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<ChargeDetailResponse> {
  return runReadTransaction(context, (readContext) => getChargeDetail(readContext, params.id));
}

export function writeOffCharge({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: WriteOffInput }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    writeOffService.writeOffCharge(writeContext, params.id, body),
  );
}

export function setDoctorFees({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: DoctorFeesInput }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    doctorFeeService.setDoctorFees(writeContext, params.id, body),
  );
}
