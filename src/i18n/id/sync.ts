import type * as en from '../en/sync';

export const messages: typeof en.messages = {
  badge: {
    synced: 'Tersinkron',
    offline: 'Offline',
    offlineWithWaiting_one: 'Offline · {{count}} tersimpan',
    offlineWithWaiting_other: 'Offline · {{count}} tersimpan',
    sending_one: 'Mengirim {{count}}',
    sending_other: 'Mengirim {{count}}',
    rejected_one: '{{count}} ditolak',
    rejected_other: '{{count}} ditolak',
    failing: 'Tidak tersinkron',
    storageFull: 'Penyimpanan penuh',
  },
  summary: {
    synced: {
      title: 'Semua sudah terbaru',
      message: 'Semua pekerjaan Anda sudah sampai di server.',
    },
    sending: {
      title: 'Mengirim perubahan Anda',
      message: 'Semuanya aman di perangkat ini. Anda bisa terus bekerja.',
    },
    offline: {
      title: 'Anda sedang offline',
      message: 'Teruslah bekerja. Yang Anda simpan di sini dikirim saat koneksi kembali.',
    },
    failing: {
      title: 'Server sedang bermasalah',
      message: 'Teruslah bekerja. Perangkat ini akan mencoba lagi sendiri.',
    },
    rejected: {
      title: 'Ada yang perlu diperiksa',
      message: 'Server tidak menerima perubahan di bawah ini. Sisanya dikirim seperti biasa.',
    },
    storageFull: {
      title: 'Penyimpanan perangkat penuh',
      message: 'Kosongkan ruang. Sebelum itu, penjualan dan perubahan baru tidak bisa disimpan.',
    },
  },
  status: {
    lastSynced: 'Terakhir sinkron',
    devicePrefix: 'Kode perangkat di struk',
    syncNow: 'Sinkronkan sekarang',
    waiting_one: '{{count}} menunggu dikirim',
    waiting_other: '{{count}} menunggu dikirim',
    rejected: 'Ditolak',
    failing: 'Server terus gagal memproses ini. Data tetap disimpan dan dicoba lagi.',
    reviewRejections_one: '{{count}} perubahan yang ditolak menunggu keputusan Anda',
    reviewRejections_other: '{{count}} perubahan yang ditolak menunggu keputusan Anda',
    removeTitle: 'Hapus dari perangkat ini?',
    removeMessage:
      'Ini tidak akan dikirim lagi. Jika sempat tampil sebagai tersimpan, Pemilik masih bisa mencatatnya.',
  },
  review: {
    title: 'Perubahan ditolak',
    explanation:
      'Ini tersimpan di perangkat, tetapi tidak diterima server. Belum dihitung di laporan mana pun sampai Anda mencatatnya.',
    emptyTitle: 'Tidak ada yang perlu ditinjau',
    emptyMessage:
      'Jika server menolak penjualan atau perubahan dari perangkat Anda, ia menunggu di sini.',
    reasons: {
      staff_deactivated: 'Masuk setelah staf ini dinonaktifkan.',
      permission_denied: 'Staf ini tidak diizinkan melakukannya.',
    },
    record: {
      action: 'Catat',
      title: 'Catat sesuai yang dimasukkan?',
      message:
        'Dicatat dengan persetujuan Anda, atas nama staf tersebut dan pada hari kejadiannya.',
      done: 'Sudah dicatat',
    },
    dismiss: {
      action: 'Abaikan',
      title: 'Abaikan selamanya?',
      message: 'Ini tidak akan dicatat, dan uang yang diterima untuknya tidak muncul di laporan.',
      done: 'Sudah diabaikan',
    },
  },
  signOut: {
    title_one: '{{count}} perubahan belum terkirim',
    title_other: '{{count}} perubahan belum terkirim',
    message_one:
      'Perubahan tetap di perangkat ini dan tidak terlihat oleh orang lain sampai Anda masuk lagi di sini.',
    message_other:
      'Perubahan tetap di perangkat ini dan tidak terlihat oleh orang lain sampai Anda masuk lagi di sini.',
    offlineTitle: 'Keluar saat offline?',
    offlineMessage: 'Tidak ada yang bisa masuk di perangkat ini sampai koneksi kembali.',
    confirm: 'Tetap keluar',
  },
  unknownItem: 'Barang tidak dikenal',
  otherMutation: 'Perubahan',
  mutationTypes: {
    booking_create: 'Reservasi baru',
    booking_update: 'Perubahan reservasi',
    booking_setStatus: 'Status reservasi',
    shift_open: 'Shift dibuka',
    shift_close: 'Shift ditutup',
    cashEntry_create: 'Catatan kas',
    cashEntry_transfer: 'Transfer',
    cashEntry_addOpeningBalance: 'Saldo awal',
    sale_complete: 'Penjualan',
    visit_open: 'Pasien datang langsung',
    visit_dismiss: 'Pergi sebelum diperiksa',
    visit_start: 'Pemeriksaan dimulai',
    visit_update: 'Catatan pemeriksaan',
    visit_finish: 'Kunjungan selesai',
    visit_admit: 'Masuk rawat inap',
    visit_changeRoom: 'Pindah kamar rawat inap',
    visit_discharge: 'Pasien pulang',
    charge_add: 'Tindakan',
    charge_remove: 'Tagihan dihapus',
    prescription_add: 'Resep',
    note_add: 'Catatan medis',
    attachment_add: 'Foto medis',
    customer_create: 'Pelanggan baru',
    customer_update: 'Perubahan pelanggan',
    pet_create: 'Hewan baru',
    pet_update: 'Perubahan hewan',
  },
};

export const errors: typeof en.errors = {
  rejection_resolved: 'Ini sudah ditangani orang lain.',
  unknown_mutation_type:
    'Server tidak mengenal jenis perubahan ini. Server mungkin perlu diperbarui.',
};
