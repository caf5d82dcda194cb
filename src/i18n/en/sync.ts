export const messages = {
  badge: {
    synced: 'Synced',
    offline: 'Offline',
    offlineWithWaiting_one: 'Offline · {{count}} saved here',
    offlineWithWaiting_other: 'Offline · {{count}} saved here',
    sending_one: 'Sending {{count}}',
    sending_other: 'Sending {{count}}',
    rejected_one: '{{count}} not accepted',
    rejected_other: '{{count}} not accepted',
    failing: 'Not syncing',
    storageFull: 'Storage full',
  },
  summary: {
    synced: {
      title: 'Everything is up to date',
      message: 'All your work has reached the server.',
    },
    sending: {
      title: 'Sending your changes',
      message: 'They are safe on this device. You can keep working.',
    },
    offline: {
      title: "You're offline",
      message: 'Keep working. What you save here is sent when the connection returns.',
    },
    failing: {
      title: 'The server has a problem',
      message: 'Keep working. This device retries by itself.',
    },
    rejected: {
      title: 'Something needs a look',
      message: "The server didn't accept the changes below. The rest is sent as usual.",
    },
    storageFull: {
      title: "This device's storage is full",
      message: "Free some space. Until then, new sales and changes can't be saved.",
    },
  },
  status: {
    lastSynced: 'Last synced',
    devicePrefix: 'Device code on receipts',
    syncNow: 'Sync now',
    waiting_one: '{{count}} waiting to be sent',
    waiting_other: '{{count}} waiting to be sent',
    rejected: 'Not accepted',
    failing: 'The server keeps failing on this one. It is kept and retried.',
    reviewRejections_one: '{{count}} rejected change waits for your decision',
    reviewRejections_other: '{{count}} rejected changes wait for your decision',
    removeTitle: 'Remove from this device?',
    removeMessage:
      "It won't be sent again. If it was shown as saved, the Owner can still record it.",
  },
  review: {
    title: 'Rejected changes',
    explanation:
      "These were saved on a device, but the server didn't accept them. They count in no report until you record them.",
    emptyTitle: 'Nothing to review',
    emptyMessage:
      'If the server refuses a sale or a change from one of your devices, it waits for you here.',
    reasons: {
      staff_deactivated: 'It arrived after this staff member was deactivated.',
      permission_denied: "This staff member wasn't allowed to do it.",
    },
    record: {
      action: 'Record',
      title: 'Record it as entered?',
      message:
        "It is recorded with your approval, under the staff member's name and on the day it happened.",
      done: 'Recorded',
    },
    dismiss: {
      action: 'Dismiss',
      title: 'Dismiss it for good?',
      message: "It won't be recorded, and any money taken for it won't appear in your reports.",
      done: 'Dismissed',
    },
  },
  signOut: {
    title_one: "{{count}} change hasn't been sent",
    title_other: "{{count}} changes haven't been sent",
    message_one: 'It stays on this device, and no one else sees it until you sign in here again.',
    message_other:
      'They stay on this device, and no one else sees them until you sign in here again.',
    offlineTitle: 'Sign out while offline?',
    offlineMessage: 'No one can sign in on this device until the connection returns.',
    confirm: 'Sign out anyway',
  },
  unknownItem: 'Unknown item',
  otherMutation: 'Change',
  mutationTypes: {
    booking_create: 'New booking',
    booking_update: 'Booking change',
    booking_setStatus: 'Booking status',
    shift_open: 'Shift opened',
    shift_close: 'Shift closed',
    cashEntry_create: 'Cash entry',
    cashEntry_transfer: 'Transfer',
    cashEntry_addOpeningBalance: 'Opening balance',
    sale_complete: 'Sale',
    visit_open: 'Walk-in',
    visit_dismiss: 'Left without being seen',
    visit_start: 'Examination started',
    visit_update: 'Examination notes',
    visit_finish: 'Visit finished',
    visit_admit: 'Admission',
    visit_changeRoom: 'Inpatient room change',
    visit_discharge: 'Discharge',
    charge_add: 'Treatment',
    charge_remove: 'Charge removed',
    prescription_add: 'Prescription',
    note_add: 'Medical note',
    attachment_add: 'Medical photo',
    customer_create: 'New customer',
    customer_update: 'Customer edit',
    pet_create: 'New pet',
    pet_update: 'Pet edit',
  },
};

export const errors = {
  rejection_resolved: 'Someone has already dealt with this.',
  unknown_mutation_type: "The server doesn't know this kind of change. It may need an update.",
};
