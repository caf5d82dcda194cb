import type { CustomerField } from '../../../domain/imports/importFields';
import type { HeaderNames } from '../sheet/columns';

/** Ours, the vendors', and common English and Indonesian ones. */
export const CUSTOMER_HEADERS: HeaderNames<CustomerField> = {
  id: ['pawtallyid'],
  name: ['customername', 'ownername', 'clientname', 'fullname', 'firstname', 'customer', 'owner', 'client', 'namapelanggan', 'namapemilik', 'pelanggan', 'pemilik', 'name', 'nama'],
  lastName: ['lastname', 'surname', 'namabelakang'],
  phone: ['phone', 'phonenumber', 'mobile', 'mobilephone', 'mobilenumber', 'telephone', 'tel', 'whatsapp', 'telepon', 'telp', 'notelepon', 'notelp', 'nohp', 'nomorhp', 'hp', 'wa', 'nowa', 'defaultaddressphone'],
  email: ['email', 'emailaddress'],
  notes: ['notes', 'note', 'memo', 'catatan', 'keterangan'],
  noMarketing: ['nomarketing', 'tanpapromosi'],
  acceptsMarketing: ['acceptsemailmarketing', 'acceptsmarketing', 'emailsubscriptionstatus'],
  petId: ['pawtallypetid'],
  // Beside an "Owner" column, "Name" is the pet's.
  petName: ['petname', 'petsname', 'pet', 'patient', 'patientname', 'namahewan', 'hewan', 'name', 'nama'],
  species: ['species', 'pettype', 'jenishewan', 'spesies', 'jenis'],
  breed: ['breed', 'ras'],
  sex: ['petsex', 'petgender', 'sex', 'gender', 'jeniskelamin', 'kelamin'],
  birthDate: ['birthdate', 'dateofbirth', 'dob', 'petbirthday', 'tanggallahir', 'tgllahir'],
  weightKg: ['weightkg', 'weight', 'beratkg', 'berat'],
  alerts: ['alerts', 'allergies', 'allergiesandalerts', 'alergi'],
  deceased: ['deceased', 'mati'],
};
