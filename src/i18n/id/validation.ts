import type * as en from '../en/validation';

export const messages: typeof en.messages = {
  required: 'Wajib diisi.',
  invalid: 'Isian ini tidak valid.',
  email: 'Masukkan alamat email seperti nama@example.com.',
  number: 'Masukkan angka yang valid.',
  integer: 'Masukkan bilangan bulat.',
  decimal: 'Masukkan angka dengan paling banyak {{maxDecimals}} desimal.',
  min: 'Masukkan {{limit, number}} atau lebih.',
  max: 'Masukkan {{limit, number}} atau kurang.',
  greaterThan: 'Masukkan lebih dari {{limit, number}}.',
  lessThan: 'Masukkan kurang dari {{limit, number}}.',
  amountTooLarge: 'Nominal ini terlalu besar.',
  minLength: 'Gunakan minimal {{limit, number}} karakter.',
  maxLength: 'Gunakan maksimal {{limit, number}} karakter.',
  minItems: 'Pilih minimal {{limit, number}}.',
  maxItems: 'Pilih maksimal {{limit, number}}.',
};

export const errors: typeof en.errors = {
  decimals: messages.decimal,
  text: 'Ada karakter yang tidak dapat disimpan. Ketik ulang.',
  timeZone: 'Pilih zona waktu dari daftar.',
  year: 'Pilih tanggal antara tahun 1900 dan 2199.',
};
