export const messages = {
  search: 'Search number or customer',
  olderNeedConnection: 'Sales older than a month need a connection.',
  empty: {
    title: 'No sales yet',
    message: 'Every sale appears here with its receipt.',
    action: 'Make a sale',
  },
  noSelection: {
    title: 'Choose a sale',
    message: 'Its lines, payments and receipt appear here.',
  },
  kinds: {
    sale: 'Sale',
    void: 'Void',
    refund: 'Refund',
  },
  states: {
    voided: 'Voided',
    void: 'Void',
    refund: 'Refund',
  },
  filters: {
    anyDate: 'Any date',
    shift: 'One shift',
    allMethods: 'Any method',
    statuses: {
      all: 'Any status',
      completed: 'Completed',
      voided: 'Voided',
      refund: 'Refunds',
      flagged: 'Needs review',
    },
  },
  review: {
    action: 'Mark reviewed',
    reviewed: 'Reviewed on {{date}}',
  },
  flags: {
    replaced_price: 'An item was sold at its previous price, before the device had the new one.',
    replaced_tax_settings:
      'The previous tax or rounding setting was used, before the device had the new one.',
    archived_item: 'An item had been archived when this sale arrived.',
    negative_stock: 'More was sold than was in stock. Count the item, or record its delivery.',
    charge_paid_twice:
      'A charge had already been paid or written off. The customer may be owed a refund.',
    missing_charge:
      "A charge wasn't found, so it was sold as an ordinary item. Check that it isn't billed again.",
    credit_used_up: 'A package credit had already been used up.',
    missing_customer: "The customer wasn't found, so the sale has none.",
    duplicate_number: 'Another sale has the same receipt number.',
    backdated: "The sale is dated before the device last synced. Check the device's clock.",
    future_time: "The device's clock was ahead, so the sale is dated when it arrived.",
  },
  reversal: {
    reason: 'Reason',
    reasonGiven: 'Reason: {{reason}}',
    openOriginal: 'Open the original sale',
    listTitle: 'Voids and refunds',
    needsConnection: 'Voids and refunds need a connection.',
    drawer: 'Cash drawer',
    drawerOf: "{{name}}'s drawer",
    openedAt: 'Opened {{time}}',
    noDrawer: 'Not from a drawer',
  },
  void: {
    action: 'Void',
    title: 'Void {{number}}?',
    consequence:
      "{{amount}} goes back the way it was paid, the stock is restored and any charges become unpaid. The void counts today and can't be undone.",
    confirm: 'Void sale',
    done: 'Sale voided',
  },
  refund: {
    action: 'Refund',
    title: 'What is being refunded?',
    upTo: 'Up to {{qty}}',
    restock: 'Put back in stock',
    restockHint: 'Switch off for damaged or opened goods.',
    method: 'Pay back by',
    originalMethod: 'The way it was paid',
    confirm: 'Refund {{amount}}',
    done: 'Refund recorded',
  },
};

export const errors = {
  refund_exceeds_sale: 'Only {{qty, quantity}} of {{name}} can still be refunded.',
  sale_has_refund: "This sale has a refund, so it can't be voided. Refund the rest instead.",
  sale_is_reversal: "A void or refund can't be reversed.",
  sale_voided: 'This sale was already voided.',
};
