import type { ItemField } from '../../../domain/imports/importFields';
import type { HeaderNames } from '../sheet/columns';

/** Ours, common English and Indonesian ones, and enough of the vendors' to find their header row. */
export const ITEM_HEADERS: HeaderNames<ItemField> = {
  id: ['pawtallyid'],
  name: ['productname', 'itemname', 'name', 'title', 'product', 'item', 'namaproduk', 'namabarang', 'nama', 'produk'],
  variant: ['variant', 'variantname', 'variation', 'variationname', 'varian'],
  price: ['price', 'sellingprice', 'sellprice', 'retailprice', 'saleprice', 'salesprice', 'unitprice', 'variantprice', 'hargajual', 'harga'],
  cost: ['cost', 'unitcost', 'costprice', 'costperitem', 'purchaseprice', 'buyprice', 'hargabeli', 'hargamodal', 'modal', 'hpp'],
  qty: ['stock', 'openingstock', 'instock', 'onhand', 'stockonhand', 'stockquantity', 'stockqty', 'quantity', 'qty', 'stok', 'stokawal', 'jumlah'],
  minQty: ['minimumstock', 'minstock', 'minqty', 'lowstock', 'reorderpoint', 'stokminimum'],
  sku: ['sku', 'variantsku', 'itemcode', 'productcode', 'code', 'kodebarang', 'kodeproduk', 'kode'],
  barcode: ['barcode', 'variantbarcode', 'gtin', 'ean', 'upc'],
  category: ['category', 'productcategory', 'kategori'],
  unit: ['unit', 'uom', 'satuan'],
  type: ['itemtype'],
  serviceCategory: ['servicekind'],
  durationMin: ['durationmin'],
  archived: ['archived'],
};
