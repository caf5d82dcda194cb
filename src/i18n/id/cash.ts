import type * as en from '../en/cash';

export const messages: typeof en.messages = {
  listLabel: 'Riwayat',
  lists: {
    entries: 'Uang masuk dan keluar',
    shifts: 'Shift',
  },
  empty: {
    entries: 'Belum ada catatan',
    shifts: 'Belum ada shift',
  },
  emptyHints: {
    entries: 'Catat pengeluaran dan pemasukan lain di atas. Penjualan dihitung otomatis.',
    shifts: 'Buka shift di atas untuk memeriksa laci di akhir hari.',
  },
  recentOnly: '{{days}} hari terakhir.',
  olderInReport: '{{days}} hari terakhir. Yang lebih lama ada di laporan arus kas.',
  actions: {
    expense: 'Pengeluaran',
    income: 'Pemasukan lain',
    transfer: 'Setor ke bank',
    balance: 'Saldo awal',
  },
  shift: {
    title: 'Shift',
    noneTitle: 'Belum ada shift di sini',
    noneMessage: 'Hitung laci sekarang dan saat tutup untuk melihat kelebihan atau kekurangan kas.',
    salesSince: 'Penjualan sejak {{time}}',
    progress_one: '{{count}} transaksi · kas awal {{amount}}',
    progress_other: '{{count}} transaksi · kas awal {{amount}}',
    open: 'Buka',
    balanced: 'Sesuai',
    short: 'Kurang {{amount}}',
    over: 'Lebih {{amount}}',
    drawer: 'Laci',
    openingCash: 'Kas awal',
    cashSales: 'Penjualan tunai, bersih',
    entriesTotal: 'Uang masuk dan keluar',
    expected: 'Seharusnya',
    afterCount: 'Setelah dihitung',
    counted: 'Hasil hitung',
    sales_one: '{{count}} penjualan',
    sales_other: '{{count}} penjualan',
    markReviewed: 'Tandai sudah ditinjau',
  },
  opening: {
    title: 'Buka shift',
    amount: 'Uang di laci',
    hint: 'Hitung sebelum penjualan pertama.',
    carried: 'Hitungan terakhir dan catatan sesudahnya berjumlah {{amount}}.',
    asBalance: 'Jadikan saldo awal',
    asBalanceHint: 'Akun tunai cabang dimulai dengan jumlah ini.',
    action: 'Mulai shift',
  },
  closing: {
    title: 'Tutup shift',
    amount: 'Uang hasil hitung',
    hint: 'Hitung seluruh isi laci. Hasilnya tidak bisa diubah nanti.',
    action: 'Simpan dan tutup',
  },
  entry: {
    title: 'Catatan kas',
    titles: {
      expense: 'Catat pengeluaran',
      income: 'Catat pemasukan lain',
    },
    category: 'Kategori',
    account: 'Akun',
    kind: 'Jenis',
    recordedBy: 'Dicatat oleh',
    openShift: 'Lihat',
  },
  transfer: {
    title: 'Setor ke bank',
    hint: 'Hanya memindahkan uang antarakun dan tidak memengaruhi laba.',
    to: 'Ke',
    from: 'Dari',
  },
  balance: {
    title: 'Saldo awal',
    message: 'Isi akun cabang ini saat Anda mulai memakai Pawtally. Ini bukan pemasukan.',
    recorded: 'Akun ini sudah punya saldo awal {{amount}}. Jumlah ini ditambahkan.',
  },
  reversal: {
    action: 'Balikkan catatan ini',
    title: 'Balikkan catatan ini?',
    message:
      'Catatan sebesar {{amount}} ditambahkan dengan tanggal hari ini. Catatan asli tetap ada.',
    reason: 'Alasan',
    confirm: 'Balikkan',
    wasReversed: 'Catatan ini sudah dibalikkan.',
    isReversal: 'Ini membalikkan catatan sebelumnya.',
  },
};

export const errors: typeof en.errors = {
  same_account: 'Pilih dua akun yang berbeda.',
  entry_already_reversed: 'Catatan ini sudah dibalikkan.',
  entry_is_reversal: 'Pembalikan tidak bisa dibalikkan. Catat ulang saja.',
  shift_open: 'Shift ini masih buka.',
  shift_not_open: 'Shift itu sudah ditutup. Pilih laci lain, atau tanpa laci.',
  not_a_doctor: 'Jasa dokter hanya bisa dibayarkan kepada dokter.',
};
