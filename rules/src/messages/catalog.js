export const catalogMessages = {
  CATALOG_ITEM_NOT_DRAFT: {
    status: 409,
    en: 'Only a draft can be deleted. Anything once published can only be delisted',
    zh: '只有草稿可以删除，上架过的内容只能下架',
  },
  CATALOG_ITEM_NOT_PUBLISHED: {
    status: 409,
    en: 'A draft is not on sale, so it can’t be delisted',
    zh: '草稿尚未上架，无需下架',
  },
  PRODUCT_STOCK_CHANGED: {
    status: 409,
    en: 'The stock changed to {stock} while you were editing. Check it and save again',
    zh: '编辑期间库存已变为 {stock}，请确认后重新保存',
  },
  COUPON_TERMS_FIXED: {
    status: 409,
    en: 'This coupon has been claimed, so you can only raise its quantity or extend its end date',
    zh: '该优惠券已有人领取，只能增加发放总量或延长有效期',
  },
  COUPON_END_DATE_PASSED: {
    status: 409,
    en: 'This coupon’s end date has passed. Extend it before publishing',
    zh: '该优惠券已过有效期，请延长后再上架',
  },
  COUPON_DATES_REVERSED: {
    en: 'The end date can’t be before the start date',
    zh: '结束日期不能早于开始日期',
  },
};

export const catalogFieldLabels = {
  kind: { en: 'Category', zh: '分类' },
  fulfilment: { en: 'How it is provided', zh: '交付方式' },
  title: { en: 'Title', zh: '标题' },
  description: { en: 'Description', zh: '商品描述' },
  priceCents: { en: 'Price', zh: '价格' },
  stock: { en: 'Stock', zh: '库存' },
  expectedStock: { en: 'Stock before the edit', zh: '修改前的库存' },
  imageKeys: { en: 'Images', zh: '商品图片' },
  type: { en: 'Type', zh: '类型' },
  value: { en: 'Discount', zh: '优惠额度' },
  minSpendCents: { en: 'Minimum spend', zh: '使用门槛' },
  totalQty: { en: 'Total quantity', zh: '发放总量' },
  perUserLimit: { en: 'Limit per person', zh: '每人限领' },
  validFrom: { en: 'Start date', zh: '开始日期' },
  validTo: { en: 'End date', zh: '结束日期' },
};
