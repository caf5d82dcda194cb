import type * as en from '../en/staff';

export const messages: typeof en.messages = {
  memberTitle: 'Anggota staf',
  you: 'Anda',
  role: 'Peran',
  branches: 'Cabang',
  access: 'Akses',
  fees: 'Jasa dokter',
  feesHint: 'Bagian dokter untuk tiap layanan',
  slots: 'Jadwal praktik',
  slotsHint: 'Kapan dokter bisa dipesan',
  practising: 'Juga berpraktik sebagai dokter',
  practisingHint: 'Mendapat jadwal, kunjungan, dan jasa dokter.',
  deactivate: 'Nonaktifkan',
  reactivate: 'Aktifkan lagi',
  deactivatedMessage: 'Nonaktif. Staf ini tidak bisa memakai aplikasi.',
  sections: {
    invited: 'Diundang',
    active: 'Tim',
    deactivated: 'Nonaktif',
  },
  empty: {
    title: 'Baru Anda sendiri',
    message: 'Undang kasir, dokter, dan groomer. Masing-masing hanya melihat pekerjaannya.',
    action: 'Undang seseorang',
  },
  roleDescriptions: {
    owner: 'Semua akses, di semua cabang.',
    cashier: 'Menjual, menerima reservasi, dan mendaftarkan pelanggan.',
    doctor: 'Memeriksa hewan, meresepkan obat, dan menangani rawat inap.',
    groomer: 'Melihat reservasinya serta melayani check-in dan check-out hotel.',
    inventory: 'Mengelola produk, obat, dan stok.',
  },
  switches: {
    giveDiscounts: 'Memberi diskon',
    recordExpenses: 'Mencatat pengeluaran laci',
    viewSalesReports: 'Melihat laporan penjualan dan kas',
    exportMarketing: 'Mengekspor kontak pemasaran',
  },
  switchHints: {
    giveDiscounts: 'Per baris atau seluruh penjualan.',
    recordExpenses: 'Termasuk pendapatan lain dan setoran bank.',
    viewSalesReports: 'Tanpa biaya pokok dan nama dokter.',
    exportMarketing: 'Mengunduh telepon dan email pelanggan.',
  },
  invite: {
    title: 'Undang staf',
    emailHint: 'Mereka menerima kode sekali pakai yang berlaku 7 hari.',
    send: 'Kirim undangan',
    sent: 'Undangan terkirim ke {{email}}',
    sendFailed: 'Email ke {{email}} gagal terkirim. Coba Kirim ulang.',
    notSent: 'Email belum terkirim',
    expired: 'Kedaluwarsa',
    validUntil: 'Berlaku sampai {{date}}',
    resend: 'Kirim ulang',
    revoke: 'Batalkan',
    revokeTitle: 'Batalkan undangan ini?',
    revokeMessage: 'Kode yang dikirim ke {{email}} tidak akan berlaku lagi.',
    revokeAction: 'Batalkan undangan',
  },
  deactivation: {
    title: 'Nonaktifkan {{name}}?',
    message:
      'Aksesnya langsung berhenti di semua perangkat. Penjualan dan catatannya tetap ada, dan Anda bisa mengaktifkannya lagi.',
    bookings: 'Reservasi ini tetap atas namanya sampai Anda memindahkannya.',
    confirm: 'Nonaktifkan sekarang',
  },
};

export const errors: typeof en.errors = {
  already_staff: 'Orang ini sudah ada di tim Anda.',
  already_in_business: 'Akun ini sudah tergabung dalam sebuah usaha.',
  invite_not_pending: 'Undangan ini sudah diterima atau dibatalkan.',
  branch_required: 'Pilih minimal satu cabang.',
  last_owner: 'Usaha harus punya Pemilik. Jadikan orang lain Pemilik lebih dulu.',
};
