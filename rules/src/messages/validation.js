export const validationMessages = {
  REQUIRED: { en: 'This is required', zh: '此项必填' },
  TYPE_INVALID: { en: 'Expected a value of type {expected}', zh: '类型应为 {expected}' },
  FORMAT_INVALID: { en: 'The format is not valid', zh: '格式不正确' },
  OPTION_INVALID: { en: 'Choose one of: {options}', zh: '请从以下选项中选择：{options}' },
  LIST_TOO_LONG: { en: 'No more than {max} allowed', zh: '最多 {max} 项' },
  TEXT_TOO_LONG: { en: 'Use {max} characters or fewer', zh: '最多 {max} 个字' },
  TEXT_CONTROL_CHARACTER: {
    en: 'Remove the unreadable or invisible characters',
    zh: '请删除乱码或不可见字符',
  },
  NUMBER_INVALID: { en: 'Enter a number', zh: '请输入数字' },
  NUMBER_AMBIGUOUS: {
    en: 'Use a point for decimals, and commas only between thousands',
    zh: '小数请用小数点，逗号只能用作千位分隔',
  },
  NUMBER_NOT_INTEGER: { en: 'Enter a whole number', zh: '请输入整数' },
  NUMBER_TOO_PRECISE: {
    en: 'Use at most {fractionDigits} decimal places',
    zh: '最多 {fractionDigits} 位小数',
  },
  NUMBER_OUT_OF_RANGE: {
    en: 'Enter a value from {min} to {max}',
    zh: '请输入 {min} 至 {max} 之间的数值',
  },
  DATE_INVALID: {
    en: 'Enter the date with the year first, like 2027-01-31',
    zh: '请按年、月、日的顺序输入，例如 2027-01-31',
  },
  DATE_NOT_IN_CALENDAR: { en: 'That date is not in the calendar', zh: '该日期不存在' },
  MONTH_INVALID: {
    en: 'Enter the year and month, like 2019-08',
    zh: '请输入年份和月份，例如 2019-08',
  },
  MOBILE_INVALID: {
    en: 'Enter an 11-digit mainland mobile number',
    zh: '请输入 11 位中国大陆手机号',
  },
  PHONE_INVALID: {
    en: 'Enter a mobile number, a landline with its area code, or a service number',
    zh: '请输入手机号、带区号的固定电话或服务热线',
  },
  CODE_FORMAT_INVALID: { en: 'Enter all 6 digits', zh: '请输入 6 位数字' },
  ID_INVALID: { en: 'This is not a valid ID', zh: '编号无效' },
  CITY_UNKNOWN: { en: 'Choose a city from the list', zh: '请从列表中选择城市' },
  DISTRICT_UNKNOWN: { en: 'Choose a district from the list', zh: '请从列表中选择区县' },
  CURSOR_INVALID: {
    en: 'Use the nextCursor of the previous page',
    zh: '请使用上一页返回的 nextCursor',
  },
};
