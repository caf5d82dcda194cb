import * as chargeController from '../controllers/chargeController';
import { doctorFeesInput } from '../domain/charges/doctorFeeInputs';
import { writeOffInput } from '../domain/charges/writeOffInput';
import { defineRoute } from '../http/route';
import { chargeDetailResponse } from '../schemas/chargeSchemas';
import { idParams } from '../schemas/commonSchemas';

export const chargeRoutes = [
  defineRoute({
    method: 'get',
    path: '/charges/{id}',
    summary: 'Get a charge with its receipts and fee entries',
    access: 'useMedicalRecords',
    params: idParams,
    response: chargeDetailResponse,
    controller: chargeController.getCharge,
  }),
  defineRoute({
    method: 'post',
    path: '/charges/{id}/write-off',
    summary: 'Write off an unpaid charge; repeating it changes nothing',
    access: 'writeOffCharges',
    params: idParams,
    body: writeOffInput,
    controller: chargeController.writeOffCharge,
  }),
  defineRoute({
    method: 'patch',
    path: '/staff/{id}/fees',
    summary: "Set or remove a doctor's fee for some services",
    access: 'manageBusiness',
    params: idParams,
    body: doctorFeesInput,
    controller: chargeController.setDoctorFees,
  }),
];
