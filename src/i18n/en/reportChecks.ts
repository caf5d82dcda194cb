export const checkMessages = {
  "checkTitles": {
    "saleLines": "Receipts and their lines",
    "salePayments": "Receipts and payments",
    "saleCosts": "Cost of goods",
    "stockLevels": "Stock levels",
    "feeEntries": "Doctor fees",
    "unsyncedDevices": "Devices behind",
    "rejectedSales": "Rejected sales",
    "flaggedSales": "Flagged sales",
    "numberGaps": "Missing receipt numbers",
    "openShifts": "Open shifts",
    "unbilledCharges": "Unbilled charges"
  },
  "checkPasses": {
    "saleLines": "Every receipt equals its lines",
    "salePayments": "Every receipt equals its payments",
    "saleCosts": "Cost of goods equals the stock that left",
    "stockLevels": "Stock levels equal their movements",
    "feeEntries": "Doctor fees equal their charges",
    "unsyncedDevices": "Every device has synced",
    "rejectedSales": "No rejected sales",
    "flaggedSales": "No flagged sales",
    "numberGaps": "No gaps in receipt numbers",
    "openShifts": "Every shift is closed",
    "unbilledCharges": "Every charge is billed"
  },
  "checkFailures": {
    "saleLines_one": "{{countText}} receipt differs from its lines",
    "saleLines_other": "{{countText}} receipts differ from their lines",
    "salePayments_one": "{{countText}} receipt differs from its payments",
    "salePayments_other": "{{countText}} receipts differ from their payments",
    "saleCosts_one": "{{countText}} receipt differs from its stock movements",
    "saleCosts_other": "{{countText}} receipts differ from their stock movements",
    "stockLevels_one": "{{countText}} stock level differs from its movements",
    "stockLevels_other": "{{countText}} stock levels differ from their movements",
    "feeEntries_one": "{{countText}} fee differs from its charge",
    "feeEntries_other": "{{countText}} fees differ from their charges",
    "unsyncedDevices_one": "{{countText}} device behind",
    "unsyncedDevices_other": "{{countText}} devices behind",
    "rejectedSales_one": "{{countText}} rejected sale",
    "rejectedSales_other": "{{countText}} rejected sales",
    "flaggedSales_one": "{{countText}} flagged sale",
    "flaggedSales_other": "{{countText}} flagged sales",
    "numberGaps_one": "{{countText}} gap in receipt numbers",
    "numberGaps_other": "{{countText}} gaps in receipt numbers",
    "openShifts_one": "{{countText}} open shift",
    "openShifts_other": "{{countText}} open shifts",
    "unbilledCharges_one": "{{countText}} unbilled charge",
    "unbilledCharges_other": "{{countText}} unbilled charges"
  },
  "checkAdvice": {
    "saleLines": "The stored records disagree. Tell whoever runs your server.",
    "salePayments": "The stored records disagree. Tell whoever runs your server.",
    "saleCosts": "The stored records disagree. Tell whoever runs your server.",
    "stockLevels": "The stored records disagree. Tell whoever runs your server.",
    "feeEntries": "The stored records disagree. Tell whoever runs your server.",
    "unsyncedDevices": "Sales may still be on them. Open Pawtally on each while online.",
    "rejectedSales": "They are not in the figures until you accept them.",
    "flaggedSales": "They are in the figures. Check each and mark it as reviewed.",
    "numberGaps": "These receipts never reached the server. Sync the device that made them.",
    "openShifts": "Their drawers have not been counted yet.",
    "unbilledCharges": "The work is done but not paid for. Bill it, or write it off."
  },
  "reconciliation": {
    "unknown": "These figures couldn't be checked just now.",
    "failed": "The records disagree: {{findings}}.",
    "toReview": "To review: {{findings}}.",
    "receiptsMatch_one": "Matches {{countText}} receipt.",
    "receiptsMatch_other": "Matches {{countText}} receipts.",
    "recordsMatch": "Matches the records.",
    "devicesSynced_one": "The device has synced.",
    "devicesSynced_other": "All {{count}} devices have synced.",
    "statuses": {
      "passed": "Everything adds up",
      "warning": "The figures add up",
      "failed": "Some figures don't add up"
    },
    "groups": {
      "ledger": "Do the records agree?",
      "review": "Is anything missing?"
    },
    "expected": "Expected {{amount}}",
    "lastSynced": "Last synced {{date}}",
    "neverSynced": "Never synced"
  }
};
