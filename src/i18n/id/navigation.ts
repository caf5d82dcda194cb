import type * as en from '../en/navigation';

export const messages: typeof en.messages = {
  mainMenu: 'Menu utama',
  switchBranch: 'Ganti cabang',
  signOut: 'Keluar',
  groups: { daily: 'Kerja harian', records: 'Data', business: 'Usaha', personal: 'Anda' },
  destinations: {
    Home: 'Beranda',
    Sell: 'Jual',
    Transactions: 'Transaksi',
    Bookings: 'Jadwal',
    Clinic: 'Klinik',
    Rooms: 'Kamar',
    Customers: 'Pelanggan',
    Pets: 'Hewan',
    Catalog: 'Katalog',
    Stock: 'Stok',
    Cash: 'Arus kas',
    Reports: 'Laporan',
    Staff: 'Staf',
    Settings: 'Pengaturan',
    Account: 'Akun',
    SyncStatus: 'Status sinkronisasi',
    More: 'Lainnya',
  },
};
