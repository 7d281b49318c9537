export const shopMessages = {
  SHOP_NOT_REGISTERED: { status: 404, en: 'Register your shop first', zh: '请先登记门店' },
};

export const shopFieldLabels = {};
