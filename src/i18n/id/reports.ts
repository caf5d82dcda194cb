import type * as en from '../en/reports';
import { checkMessages } from './reportChecks';
import { figureMessages } from './reportFigures';

export const messages: typeof en.messages = {
...figureMessages,
...checkMessages,
  "titles": {
    "sales": "Penjualan",
    "cashflow": "Arus kas",
    "doctor-fees": "Jasa dokter",
    "stock": "Valuasi stok",
    "profit": "Laba",
    "losses": "Kebocoran uang",
    "reconciliation": "Rekonsiliasi"
  },
  "offline": "Anda sedang offline. Angka ini dari {{time}}.",
  "filters": {
    "period": "Periode",
    "month": "Sebulan penuh",
    "from": "Dari",
    "to": "Sampai",
    "toHint": "Saldo dan stok dinilai pada akhir tanggal ini.",
    "applyDates": "Tampilkan tanggal ini",
    "comparison": "Bandingkan dengan"
  },
  "presets": {
    "today": "Hari ini",
    "yesterday": "Kemarin",
    "thisWeek": "Minggu ini",
    "thisMonth": "Bulan ini",
    "lastMonth": "Bulan lalu",
    "last30Days": "30 hari terakhir",
    "last90Days": "90 hari terakhir",
    "thisYear": "Tahun ini"
  },
  "comparisons": {
    "previousPeriod": "vs periode sebelumnya",
    "lastYear": "vs tahun lalu"
  },
  "views": {
    "statement": "Rincian",
    "summary": "Ringkasan",
    "department": "Departemen",
    "item": "Barang",
    "category": "Kategori",
    "method": "Metode",
    "branch": "Cabang",
    "hour": "Jam",
    "movers": "Naik dan turun",
    "cashier": "Kasir",
    "customer": "Pelanggan",
    "day": "Hari",
    "week": "Minggu",
    "month": "Bulan",
    "discounts": "Diskon per kasir",
    "returns": "Retur per kasir",
    "belowCost": "Dijual di bawah modal",
    "taxRate": "Tarif pajak",
    "account": "Akun",
    "shifts": "Sif",
    "doctor": "Dokter",
    "service": "Layanan",
    "dead": "Mati",
    "low": "Menipis",
    "negative": "Minus",
    "earners": "Laba tertinggi"
  },
  "emptyViews": {
    "belowCost": "Tidak ada yang dijual di bawah modal",
    "dead": "Tidak ada stok mati",
    "low": "Tidak ada stok yang menipis",
    "negative": "Tidak ada stok minus"
  },
  "empty": {
    "titles": {
      "sales": "Tidak ada penjualan pada periode ini",
      "cashflow": "Tidak ada arus kas pada periode ini",
      "doctor-fees": "Tidak ada jasa dokter pada periode ini",
      "stock": "Tidak ada stok pada periode ini",
      "profit": "Tidak ada pendapatan atau biaya pada periode ini"
    },
    "message": "Angka muncul di sini segera setelah dicatat.",
    "changePeriod": "Pilih periode lain",
    "actions": {
      "Sell": "Buat penjualan",
      "Staff": "Atur jasa dokter",
      "Stock": "Terima stok"
    }
  },
  "rows": {
    "breakdown": "Perincian",
    "change": "Perubahan",
    "none": "Tidak ada data pada periode ini",
    "noCategory": "Tanpa kategori",
    "noCustomer": "Pelanggan umum",
    "taxRate": "Pajak {{rate}}",
    "showMore": "Tampilkan lagi ({{remaining}} tersisa)"
  },
  "sort": {
    "title": "Urutkan menurut",
    "figure": {
      "asc": "Terendah dulu",
      "desc": "Tertinggi dulu"
    },
    "name": {
      "label": "Nama",
      "asc": "A ke Z",
      "desc": "Z ke A"
    },
    "time": {
      "label": "Waktu",
      "asc": "Terlama dulu",
      "desc": "Terbaru dulu"
    }
  },
  "records": {
    "open": "Lihat catatannya",
    "count_one": "{{countText}} catatan",
    "count_other": "{{countText}} catatan",
    "upTo": "Hingga {{date}}",
    "kinds": {
      "void": "Pembatalan",
      "refund": "Pengembalian dana",
      "reversal": "Dibatalkan"
    }
  },
  "sentences": {
    "unchanged": "Tidak berubah dari {{period}}.",
    "salesRose": "{{name}} naik paling besar: {{amount}} di atas {{period}}.",
    "salesFell": "{{name}} turun paling besar: {{amount}} di bawah {{period}}.",
    "salesLeader": "{{name}} menjual paling banyak: {{amount}}.",
    "largestOutgoing": "Pengeluaran terbesar untuk {{name}}: {{amount}}.",
    "noOutgoing": "Tidak ada pengeluaran pada periode ini.",
    "topDoctor": "{{name}} memperoleh paling banyak: {{amount}}.",
    "noFees": "Tidak ada jasa yang diperoleh pada periode ini.",
    "largestMovement": "Pergerakan terbesar adalah {{name}}: {{amount}}.",
    "noMovement": "Tidak ada pergerakan stok pada periode ini.",
    "profitRose": "{{name}} paling menaikkannya, {{amount}} dibanding {{period}}.",
    "profitFell": "{{name}} paling menurunkannya, {{amount}} dibanding {{period}}."
  },
  "overview": {
    "trend": "Penjualan bersih selama periode",
    "questions": "Cari jawaban",
    "open": "Buka laporan {{title}}",
    "figures": {
      "netProfit": "Laba bersih",
      "closingBalance": "Saldo kas",
      "closingPayable": "Utang ke dokter",
      "closingValue": "Nilai stok"
    }
  },
  "questions": {
    "profit": "Apakah saya untung?",
    "cash": "Ke mana uangnya pergi?",
    "movers": "Mengapa penjualan berubah?",
    "earners": "Apa yang paling menguntungkan?",
    "fees": "Berapa utang saya ke tiap dokter?",
    "stock": "Berapa nilai stok saya?",
    "leaks": "Apakah ada uang yang bocor?",
    "checks": "Apakah angkanya cocok?"
  },
  "answers": {
    "profit": "Laba, dari penjualan hingga hasil akhir",
    "cash": "Arus kas, dari saldo awal hingga akhir",
    "movers": "Kenaikan dan penurunan terbesar",
    "earners": "Cabang, departemen, dan barang",
    "fees": "Jasa, rincian, dan pembayaran",
    "stock": "Nilai pada tanggal mana pun, dan stok mati",
    "leaks": "Laci kurang, diskon, stok hilang",
    "checks": "Rekonsiliasi semua catatan"
  },
  "sales": {
    "heatmap": "Penjualan per jam dan hari",
    "risers": "Kenaikan terbesar",
    "fallers": "Penurunan terbesar",
    "against": "vs {{period}}",
    "fromTo": "Dari {{from}} menjadi {{to}}",
    "moversBy": "Naik dan turun menurut"
  },
  "cashClasses": {
    "sales": "Penerimaan penjualan",
    "returns": "Pembatalan dan pengembalian",
    "drawer": "Selisih laci",
    "opening_balance": "Saldo awal yang dicatat"
  },
  "cashGroups": {
    "openingBalance": "Awal",
    "sales": "Jual",
    "stock": "Stok",
    "costs": "Biaya",
    "doctors": "Dokter",
    "other": "Lainnya",
    "closingBalance": "Akhir"
  },
  "fees": {
    "owedOn": "Terutang {{date}}",
    "earned": "diperoleh",
    "services_one": "{{countText}} layanan",
    "services_other": "{{countText}} layanan",
    "branches_one": "{{count}} cabang",
    "branches_other": "{{count}} cabang",
    "statement": "Rincian jasa",
    "statementOf": "Rincian jasa {{name}}",
    "entries": "Jasa dan pembayaran",
    "noEntries": "Tidak ada jasa atau pembayaran pada periode ini",
    "payout": "Pembayaran jasa",
    "reversalOf": "Dibatalkan: {{title}}",
    "rule": "Aturan",
    "percentRule": "{{percent}} dari {{price}}",
    "fixedRule": "Tetap {{amount}}",
    "chargeStates": {
      "paid": "Klien sudah bayar",
      "awaiting": "Menunggu pembayaran",
      "reversed": "Kemudian dibatalkan"
    }
  },
  "payout": {
    "title": "Catat pembayaran",
    "owedToday": "terutang hari ini",
    "owedHere": "{{amount}} terutang di cabang ini",
    "exceedsOwed": "Ini melebihi {{amount}} yang terutang di cabang ini.",
    "account": "Dibayar dari",
    "shift": "Laci",
    "shiftHint": "Pilih sif yang terbuka jika uangnya diambil dari lacinya.",
    "recorded": "Pembayaran dicatat"
  },
  "stock": {
    "valueOn": "Nilai per {{date}}",
    "lastSold": "Terakhir terjual {{date}}",
    "neverSold": "Belum pernah terjual"
  },
  "losses": {
    "missing": "Hilang",
    "givenAway": "Direlakan",
    "uncollected": "Belum tertagih atau tercatat",
    "shareOfSales": "{{share}} dari penjualan kotor",
    "drawer": "Per sif dan kasir",
    "stock": "Penghapusan dan stok opname",
    "items_one": "{{count}} barang",
    "items_other": "{{count}} barang"
  },
  "download": {
    "report": "Unduh ZIP",
    "monthEnd": "ZIP akhir bulan semua laporan",
    "running": "Mengunduh",
    "preparing": "Menyiapkan berkas…",
    "received": "{{size}} kB diterima",
    "failed": "Unduhan gagal",
    "completed": "Unduhan selesai"
  },
  "charts": {
    "seriesSummary": "{{label}}. Tertinggi: {{highest}}. Terendah: {{lowest}}. Terakhir: {{latest}}.",
    "heatmapSummary": "{{label}}. Tertinggi: {{highest}}.",
    "low": "Sepi",
    "high": "Ramai",
    "points": "{{size}} poin",
    "versus": "{{change}} vs {{period}}",
    "up": "Naik {{change}}",
    "down": "Turun {{change}}",
    "flat": "Tetap, {{change}}"
  }
};

export const errors: typeof en.errors = {
  "reversed_range": "Tanggal akhir lebih awal dari tanggal mulai.",
  "range_too_long": "Pilih periode paling lama {{limit}} tahun.",
  "download_interrupted": "Berkas tidak diterima utuh, jadi tidak ada yang disimpan. Periksa koneksi lalu coba lagi."
};
