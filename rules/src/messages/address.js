export const addressMessages = {
  ADDRESS_PIN_INCOMPLETE: {
    en: 'A pin needs both a latitude and a longitude',
    zh: '经度和纬度需同时填写',
  },
  COORDINATES_INVALID: {
    en: 'Enter a latitude and longitude in China, such as 22.54, 113.95',
    zh: '请输入中国境内的经纬度，例如 113.95, 22.54',
  },
  ADDRESS_LIMIT_REACHED: {
    status: 409,
    en: 'You can save up to {max} addresses. Delete one first',
    zh: '最多可保存 {max} 个地址，请先删除不用的地址',
  },
};

export const addressFieldLabels = {
  contactName: { en: 'Contact name', zh: '联系人' },
  contactPhone: { en: 'Contact phone', zh: '联系电话' },
  regionCode: { en: 'Region', zh: '所在地区' },
  detail: { en: 'Street address', zh: '详细地址' },
  isDefault: { en: 'Default', zh: '设为默认' },
};
