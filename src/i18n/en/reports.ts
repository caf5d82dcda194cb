import { checkMessages } from './reportChecks';
import { figureMessages } from './reportFigures';

export const messages = {
...figureMessages,
...checkMessages,
  "titles": {
    "sales": "Sales",
    "cashflow": "Cash flow",
    "doctor-fees": "Doctor fees",
    "stock": "Stock valuation",
    "profit": "Profit",
    "losses": "Money leaks",
    "reconciliation": "Reconciliation"
  },
  "offline": "You're offline. These figures are from {{time}}.",
  "filters": {
    "period": "Period",
    "month": "Whole month",
    "from": "From",
    "to": "To",
    "toHint": "Balances and stock are valued at the end of this day.",
    "applyDates": "Show these dates",
    "comparison": "Compare with"
  },
  "presets": {
    "today": "Today",
    "yesterday": "Yesterday",
    "thisWeek": "This week",
    "thisMonth": "This month",
    "lastMonth": "Last month",
    "last30Days": "Last 30 days",
    "last90Days": "Last 90 days",
    "thisYear": "This year"
  },
  "comparisons": {
    "previousPeriod": "vs previous period",
    "lastYear": "vs last year"
  },
  "views": {
    "statement": "Statement",
    "summary": "Summary",
    "department": "Department",
    "item": "Item",
    "category": "Category",
    "method": "Method",
    "branch": "Branch",
    "hour": "Hour",
    "movers": "Risers and fallers",
    "cashier": "Cashier",
    "customer": "Customer",
    "day": "Day",
    "week": "Week",
    "month": "Month",
    "discounts": "Discounts by cashier",
    "returns": "Returns by cashier",
    "belowCost": "Sold below cost",
    "taxRate": "Tax rate",
    "account": "Account",
    "shifts": "Shifts",
    "doctor": "Doctor",
    "service": "Service",
    "dead": "Dead",
    "low": "Low",
    "negative": "Negative",
    "earners": "Top earners"
  },
  "emptyViews": {
    "belowCost": "Nothing was sold below cost",
    "dead": "No dead stock",
    "low": "Nothing is running low",
    "negative": "No stock is below zero"
  },
  "empty": {
    "titles": {
      "sales": "No sales in this period",
      "cashflow": "No money moved in this period",
      "doctor-fees": "No doctor fees in this period",
      "stock": "No stock in this period",
      "profit": "No income or costs in this period"
    },
    "message": "Figures appear here as soon as they are recorded.",
    "changePeriod": "Choose another period",
    "actions": {
      "Sell": "Make a sale",
      "Staff": "Set doctors' fees",
      "Stock": "Receive stock"
    }
  },
  "rows": {
    "breakdown": "Breakdown",
    "change": "Change",
    "none": "Nothing in this period",
    "noCategory": "No category",
    "noCustomer": "Walk-in customers",
    "taxRate": "Taxed at {{rate}}",
    "showMore": "Show more ({{remaining}} left)"
  },
  "sort": {
    "title": "Sort by",
    "figure": {
      "asc": "Lowest first",
      "desc": "Highest first"
    },
    "name": {
      "label": "Name",
      "asc": "A to Z",
      "desc": "Z to A"
    },
    "time": {
      "label": "Time",
      "asc": "Earliest first",
      "desc": "Latest first"
    }
  },
  "records": {
    "open": "See the records",
    "count_one": "{{countText}} record",
    "count_other": "{{countText}} records",
    "upTo": "Up to {{date}}",
    "kinds": {
      "void": "Void",
      "refund": "Refund",
      "reversal": "Reversed"
    }
  },
  "sentences": {
    "unchanged": "No change from {{period}}.",
    "salesRose": "{{name}} added the most: {{amount}} more than {{period}}.",
    "salesFell": "{{name}} fell the most: {{amount}} less than {{period}}.",
    "salesLeader": "{{name}} sold the most: {{amount}}.",
    "largestOutgoing": "Most went to {{name}}: {{amount}}.",
    "noOutgoing": "Nothing was paid out in this period.",
    "topDoctor": "{{name}} earned the most: {{amount}}.",
    "noFees": "No fees were earned in this period.",
    "largestMovement": "The largest movement was {{name}}: {{amount}}.",
    "noMovement": "No stock moved in this period.",
    "profitRose": "{{name}} raised it most, by {{amount}} against {{period}}.",
    "profitFell": "{{name}} lowered it most, by {{amount}} against {{period}}."
  },
  "overview": {
    "trend": "Net sales over the period",
    "questions": "Get an answer",
    "open": "Open the {{title}} report",
    "figures": {
      "netProfit": "Net profit",
      "closingBalance": "Cash balance",
      "closingPayable": "Owed to doctors",
      "closingValue": "Stock value"
    }
  },
  "questions": {
    "profit": "Did I make money?",
    "cash": "Where did the cash go?",
    "movers": "Why did sales change?",
    "earners": "What earns the most?",
    "fees": "What do I owe each doctor?",
    "stock": "What is my stock worth?",
    "leaks": "Is money leaking?",
    "checks": "Do the figures add up?"
  },
  "answers": {
    "profit": "Profit, from sales to the bottom line",
    "cash": "Cash flow, from opening to closing",
    "movers": "The biggest risers and fallers",
    "earners": "Branches, departments and items",
    "fees": "Fees, statements and payouts",
    "stock": "Value on any date, and what is dead",
    "leaks": "Short drawers, discounts, lost stock",
    "checks": "Reconciliation of every record"
  },
  "sales": {
    "heatmap": "Sales by hour and weekday",
    "risers": "Biggest risers",
    "fallers": "Biggest fallers",
    "against": "vs {{period}}",
    "fromTo": "From {{from}} to {{to}}",
    "moversBy": "Risers and fallers by"
  },
  "cashClasses": {
    "sales": "Sales collected",
    "returns": "Voids and refunds",
    "drawer": "Drawer over or short",
    "opening_balance": "Starting balances entered"
  },
  "cashGroups": {
    "openingBalance": "Opening",
    "sales": "Sales",
    "stock": "Stock",
    "costs": "Costs",
    "doctors": "Doctors",
    "other": "Other",
    "closingBalance": "Closing"
  },
  "fees": {
    "owedOn": "Owed on {{date}}",
    "earned": "earned",
    "services_one": "{{countText}} service",
    "services_other": "{{countText}} services",
    "branches_one": "{{count}} branch",
    "branches_other": "{{count}} branches",
    "statement": "Fee statement",
    "statementOf": "Fee statement for {{name}}",
    "entries": "Fees and payouts",
    "noEntries": "No fees or payouts in this period",
    "payout": "Payout",
    "reversalOf": "Reversed: {{title}}",
    "rule": "Rule",
    "percentRule": "{{percent}} of {{price}}",
    "fixedRule": "Fixed {{amount}}",
    "chargeStates": {
      "paid": "Client has paid",
      "awaiting": "Awaiting payment",
      "reversed": "Since reversed"
    }
  },
  "payout": {
    "title": "Record payout",
    "owedToday": "owed today",
    "owedHere": "{{amount}} is owed at this branch",
    "exceedsOwed": "This is more than the {{amount}} owed at this branch.",
    "account": "Paid from",
    "shift": "Drawer",
    "shiftHint": "Choose the open shift if the cash comes out of its drawer.",
    "recorded": "Payout recorded"
  },
  "stock": {
    "valueOn": "Value on {{date}}",
    "lastSold": "Last sold {{date}}",
    "neverSold": "Never sold"
  },
  "losses": {
    "missing": "Gone missing",
    "givenAway": "Given away",
    "uncollected": "Not collected or not counted",
    "shareOfSales": "{{share}} of gross sales",
    "drawer": "By shift and cashier",
    "stock": "Write-offs and counts",
    "items_one": "{{count}} item",
    "items_other": "{{count}} items"
  },
  "download": {
    "report": "Download ZIP",
    "monthEnd": "Month-end ZIP of all reports",
    "running": "Downloading",
    "preparing": "Preparing the file…",
    "received": "{{size}} kB received",
    "failed": "Download failed",
    "completed": "Download finished"
  },
  "charts": {
    "seriesSummary": "{{label}}. Highest: {{highest}}. Lowest: {{lowest}}. Latest: {{latest}}.",
    "heatmapSummary": "{{label}}. Highest: {{highest}}.",
    "low": "Less",
    "high": "More",
    "points": "{{size}} pts",
    "versus": "{{change}} vs {{period}}",
    "up": "Up {{change}}",
    "down": "Down {{change}}",
    "flat": "Unchanged, {{change}}"
  }
};

export const errors = {
  "reversed_range": "The end date is before the start date.",
  "range_too_long": "Choose a period of at most {{limit}} years.",
  "download_interrupted": "The file didn't arrive in full, so nothing was saved. Check your connection and retry."
};
