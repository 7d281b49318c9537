export const carMessages = {
  PLATE_PROVINCE_MISSING: {
    en: 'Start with the province character, like 粤B12345',
    zh: '车牌号应以省份简称开头，例如 粤B12345',
  },
  PLATE_LETTER_MISSING: {
    en: 'Enter a letter after the province, like 粤B12345',
    zh: '省份简称后应为一位字母，例如 粤B12345',
  },
  PLATE_HAS_LETTER_O: {
    en: 'Plates use the digit 0, not the letter O',
    zh: '车牌号不含字母 O，请改用数字 0',
  },
  PLATE_HAS_LETTER_I: {
    en: 'Plates use the digit 1, not the letter I',
    zh: '车牌号不含字母 I，请改用数字 1',
  },
  PLATE_CHARACTER_INVALID: {
    en: 'Use only digits and letters; the last character may also be 学, 警, 挂, 港 or 澳',
    zh: '请只输入数字和字母，末位也可以是学、警、挂、港、澳',
  },
  PLATE_LENGTH_INVALID: {
    en: 'Enter 5 characters after the first letter, or 6 for a new energy car',
    zh: '首位字母后应有 5 位，新能源车为 6 位',
  },
  PLATE_SUFFIX_LENGTH_INVALID: {
    en: 'Enter 4 characters between the first letter and 学, 警, 挂, 港 or 澳',
    zh: '首位字母与末位汉字之间应有 4 位',
  },
  PLATE_ALREADY_SAVED: { status: 409, en: 'Plate already saved', zh: '该车牌已添加' },
  CAR_LIMIT_REACHED: {
    status: 409,
    en: 'You can save up to {max} cars. Delete one first',
    zh: '最多可添加 {max} 辆车，请先删除不用的车辆',
  },
  REGISTRATION_MONTH_IN_FUTURE: {
    status: 400,
    en: 'The month of first registration can’t be in the future',
    zh: '注册年月不能晚于本月',
  },
  MAINTENANCE_INTERVAL_MISSING: {
    en: 'Enter a distance, a number of months, or both',
    zh: '间隔里程和间隔时间请至少填写一项',
  },
  HISTORY_DATE_IN_FUTURE: {
    status: 400,
    en: 'The date can’t be in the future',
    zh: '日期不能晚于今天',
  },
  HISTORY_LIMIT_REACHED: {
    status: 409,
    en: 'You can add up to {max} entries for a car. Delete one first',
    zh: '每辆车最多可添加 {max} 条记录，请先删除部分记录',
  },
  HISTORY_ENTRY_FROM_ORDER: {
    status: 409,
    en: 'This entry comes from an order. You can only correct its mileage or mark it as a service',
    zh: '该记录由订单生成，只能修改里程或标记为保养',
  },
};

export const carFieldLabels = {
  plate: { en: 'Plate', zh: '车牌号' },
  brand: { en: 'Brand', zh: '品牌' },
  model: { en: 'Model', zh: '车型' },
  year: { en: 'Year', zh: '年款' },
  mileageKm: { en: 'Mileage', zh: '里程' },
  insuranceEndDate: { en: 'Insurance end date', zh: '保险到期日' },
  registrationMonth: { en: 'First registration', zh: '注册年月' },
  inspectionCustomDate: { en: 'Inspection date', zh: '年检到期日' },
  inspectionCompletedDueDate: { en: 'Completed inspection', zh: '已完成的年检' },
  maintenanceIntervalKm: { en: 'Distance between services', zh: '保养间隔里程' },
  maintenanceIntervalMonths: { en: 'Months between services', zh: '保养间隔月数' },
  shopName: { en: 'Shop', zh: '门店' },
  date: { en: 'Date', zh: '日期' },
  costCents: { en: 'Cost', zh: '费用' },
  isService: { en: 'Service', zh: '保养' },
};
