import type * as en from '../en/transactions';

export const messages: typeof en.messages = {
  search: 'Cari nomor atau pelanggan',
  olderNeedConnection: 'Penjualan lebih dari sebulan lalu memerlukan koneksi.',
  empty: {
    title: 'Belum ada penjualan',
    message: 'Setiap penjualan tampil di sini beserta struknya.',
    action: 'Mulai menjual',
  },
  noSelection: {
    title: 'Pilih penjualan',
    message: 'Rincian, pembayaran, dan struknya tampil di sini.',
  },
  kinds: {
    sale: 'Penjualan',
    void: 'Pembatalan',
    refund: 'Pengembalian dana',
  },
  states: {
    voided: 'Dibatalkan',
    void: 'Pembatalan',
    refund: 'Pengembalian',
  },
  filters: {
    shift: 'Satu shift',
    anyDate: 'Semua tanggal',
    allMethods: 'Semua metode',
    statuses: {
      all: 'Semua status',
      completed: 'Selesai',
      voided: 'Dibatalkan',
      refund: 'Pengembalian dana',
      flagged: 'Perlu ditinjau',
    },
  },
  review: {
    action: 'Tandai sudah ditinjau',
    reviewed: 'Ditinjau pada {{date}}',
  },
  flags: {
    replaced_price:
      'Ada item yang dijual dengan harga lama karena perangkat belum menerima harga baru.',
    replaced_tax_settings:
      'Pajak atau pembulatan lama dipakai karena perangkat belum menerima pengaturan baru.',
    archived_item: 'Ada item yang sudah diarsipkan saat penjualan ini diterima.',
    negative_stock: 'Jumlah terjual melebihi stok. Hitung stoknya atau catat penerimaan barang.',
    charge_paid_twice:
      'Ada biaya yang sudah dibayar atau dihapusbukukan. Pelanggan mungkin berhak atas pengembalian dana.',
    missing_charge:
      'Ada biaya yang tidak ditemukan sehingga dijual sebagai item biasa. Pastikan tidak ditagih lagi.',
    credit_used_up: 'Kuota paket ternyata sudah habis.',
    missing_customer: 'Pelanggan tidak ditemukan, jadi penjualan ini tanpa pelanggan.',
    duplicate_number: 'Ada penjualan lain dengan nomor struk yang sama.',
    backdated:
      'Waktu penjualan lebih awal dari sinkronisasi terakhir perangkat. Periksa jam perangkat.',
    future_time: 'Jam perangkat terlalu cepat, jadi penjualan dicatat saat diterima.',
  },
  reversal: {
    reason: 'Alasan',
    reasonGiven: 'Alasan: {{reason}}',
    openOriginal: 'Buka penjualan asli',
    listTitle: 'Pembatalan dan pengembalian',
    needsConnection: 'Pembatalan dan pengembalian memerlukan koneksi.',
    drawer: 'Laci kas',
    drawerOf: 'Laci {{name}}',
    openedAt: 'Dibuka {{time}}',
    noDrawer: 'Bukan dari laci',
  },
  void: {
    action: 'Batalkan',
    title: 'Batalkan {{number}}?',
    consequence:
      '{{amount}} dikembalikan sesuai cara bayarnya, stok dipulihkan, dan biayanya kembali belum dibayar. Pembatalan dicatat hari ini dan tidak bisa diurungkan.',
    confirm: 'Batalkan penjualan',
    done: 'Penjualan dibatalkan',
  },
  refund: {
    action: 'Kembalikan',
    title: 'Apa yang dikembalikan?',
    upTo: 'Paling banyak {{qty}}',
    restock: 'Kembalikan ke stok',
    restockHint: 'Matikan untuk barang rusak atau sudah dibuka.',
    method: 'Kembalikan lewat',
    originalMethod: 'Sesuai cara bayar',
    confirm: 'Kembalikan {{amount}}',
    done: 'Pengembalian dana dicatat',
  },
};

export const errors: typeof en.errors = {
  refund_exceeds_sale: 'Hanya {{qty, quantity}} {{name}} yang masih bisa dikembalikan.',
  sale_has_refund:
    'Penjualan ini sudah ada pengembaliannya, jadi tidak bisa dibatalkan. Kembalikan sisanya saja.',
  sale_is_reversal: 'Pembatalan atau pengembalian tidak bisa dibalik.',
  sale_voided: 'Penjualan ini sudah dibatalkan.',
};
