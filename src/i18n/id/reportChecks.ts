import type * as en from '../en/reportChecks';

export const checkMessages: typeof en.checkMessages = {
  "checkTitles": {
    "saleLines": "Struk dan barisnya",
    "salePayments": "Struk dan pembayaran",
    "saleCosts": "Harga pokok",
    "stockLevels": "Jumlah stok",
    "feeEntries": "Jasa dokter",
    "unsyncedDevices": "Perangkat tertinggal",
    "rejectedSales": "Penjualan ditolak",
    "flaggedSales": "Penjualan ditandai",
    "numberGaps": "Nomor struk hilang",
    "openShifts": "Sif terbuka",
    "unbilledCharges": "Belum ditagih"
  },
  "checkPasses": {
    "saleLines": "Setiap struk sesuai dengan barisnya",
    "salePayments": "Setiap struk sesuai dengan pembayarannya",
    "saleCosts": "Harga pokok sesuai dengan stok yang keluar",
    "stockLevels": "Jumlah stok sesuai dengan pergerakannya",
    "feeEntries": "Jasa dokter sesuai dengan tagihannya",
    "unsyncedDevices": "Semua perangkat sudah sinkron",
    "rejectedSales": "Tidak ada penjualan ditolak",
    "flaggedSales": "Tidak ada penjualan ditandai",
    "numberGaps": "Nomor struk berurutan",
    "openShifts": "Semua sif sudah ditutup",
    "unbilledCharges": "Semua tagihan sudah dibayar"
  },
  "checkFailures": {
    "saleLines_one": "{{countText}} struk berbeda dari barisnya",
    "saleLines_other": "{{countText}} struk berbeda dari barisnya",
    "salePayments_one": "{{countText}} struk berbeda dari pembayarannya",
    "salePayments_other": "{{countText}} struk berbeda dari pembayarannya",
    "saleCosts_one": "{{countText}} struk berbeda dari pergerakan stoknya",
    "saleCosts_other": "{{countText}} struk berbeda dari pergerakan stoknya",
    "stockLevels_one": "{{countText}} jumlah stok berbeda dari pergerakannya",
    "stockLevels_other": "{{countText}} jumlah stok berbeda dari pergerakannya",
    "feeEntries_one": "{{countText}} jasa berbeda dari tagihannya",
    "feeEntries_other": "{{countText}} jasa berbeda dari tagihannya",
    "unsyncedDevices_one": "{{countText}} perangkat belum sinkron",
    "unsyncedDevices_other": "{{countText}} perangkat belum sinkron",
    "rejectedSales_one": "{{countText}} penjualan ditolak",
    "rejectedSales_other": "{{countText}} penjualan ditolak",
    "flaggedSales_one": "{{countText}} penjualan ditandai",
    "flaggedSales_other": "{{countText}} penjualan ditandai",
    "numberGaps_one": "{{countText}} celah nomor struk",
    "numberGaps_other": "{{countText}} celah nomor struk",
    "openShifts_one": "{{countText}} sif terbuka",
    "openShifts_other": "{{countText}} sif terbuka",
    "unbilledCharges_one": "{{countText}} tagihan belum dibayar",
    "unbilledCharges_other": "{{countText}} tagihan belum dibayar"
  },
  "checkAdvice": {
    "saleLines": "Catatan yang tersimpan tidak cocok. Beri tahu pengelola server Anda.",
    "salePayments": "Catatan yang tersimpan tidak cocok. Beri tahu pengelola server Anda.",
    "saleCosts": "Catatan yang tersimpan tidak cocok. Beri tahu pengelola server Anda.",
    "stockLevels": "Catatan yang tersimpan tidak cocok. Beri tahu pengelola server Anda.",
    "feeEntries": "Catatan yang tersimpan tidak cocok. Beri tahu pengelola server Anda.",
    "unsyncedDevices": "Penjualan mungkin masih tersimpan di sana. Buka Pawtally di tiap perangkat saat online.",
    "rejectedSales": "Belum masuk dalam angka sampai Anda menerimanya.",
    "flaggedSales": "Sudah masuk dalam angka. Periksa lalu tandai sudah ditinjau.",
    "numberGaps": "Struk ini belum sampai ke server. Sinkronkan perangkat yang membuatnya.",
    "openShifts": "Lacinya belum dihitung.",
    "unbilledCharges": "Layanan sudah selesai tetapi belum dibayar. Tagih atau hapus bukukan."
  },
  "reconciliation": {
    "unknown": "Angka ini belum dapat diperiksa.",
    "failed": "Catatan tidak cocok: {{findings}}.",
    "toReview": "Perlu ditinjau: {{findings}}.",
    "receiptsMatch_one": "Cocok dengan {{countText}} struk.",
    "receiptsMatch_other": "Cocok dengan {{countText}} struk.",
    "recordsMatch": "Cocok dengan catatan.",
    "devicesSynced_one": "Perangkat sudah sinkron.",
    "devicesSynced_other": "{{count}} perangkat sudah sinkron.",
    "statuses": {
      "passed": "Semua cocok",
      "warning": "Angkanya cocok",
      "failed": "Ada angka yang tidak cocok"
    },
    "groups": {
      "ledger": "Apakah catatannya cocok?",
      "review": "Adakah yang terlewat?"
    },
    "expected": "Seharusnya {{amount}}",
    "lastSynced": "Terakhir sinkron {{date}}",
    "neverSynced": "Belum pernah sinkron"
  }
};
