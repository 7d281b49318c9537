export const SHOP_STATUS_APPEARANCE = {
  Submitted: { icon: 'time', tone: 'amber' },
  Approved: { icon: 'checkmark-circle', tone: 'green' },
  Rejected: { icon: 'alert-circle', tone: 'red' },
};
