/** The icon of each reminder type, and the kind of offers that it leads to. */
export const REMINDER_TYPES = {
  insurance: { icon: 'shield-checkmark', offerKind: 'insurance' },
  inspection: { icon: 'clipboard', offerKind: 'vehicle' },
  maintenance: { icon: 'construct', offerKind: 'vehicle' },
};

export const REMINDER_STATUS_TONES = { ok: 'green', dueSoon: 'amber', overdue: 'red' };
