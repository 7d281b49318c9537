export const commonMessages = {
  INVALID_INPUT: { status: 400, en: '{field}: {cause}', zh: '{field}：{cause}' },
  MALFORMED_JSON: {
    status: 400,
    en: 'The request body is not valid JSON',
    zh: '请求内容不是有效的 JSON',
  },
  MALFORMED_REQUEST: {
    status: 400,
    en: 'The request cannot be read: {cause}',
    zh: '无法读取请求：{cause}',
  },
  INVALID_TOKEN: { status: 401, en: 'Please sign in again', zh: '请重新登录' },
  WRONG_ROLE: {
    status: 403,
    en: 'This account does not have access to that',
    zh: '当前账号无权进行此操作',
  },
  NOT_FOUND: { status: 404, en: 'We couldn’t find that', zh: '未找到相关内容' },
  BODY_TOO_LARGE: {
    status: 413,
    en: 'The request is larger than {limitKb} KB',
    zh: '请求内容超过 {limitKb} KB',
  },
  RATE_LIMITED: {
    status: 429,
    en: 'Too many attempts. Try again in {minutes} min',
    zh: '尝试次数过多，请 {minutes} 分钟后再试',
  },
  INTERNAL_ERROR: {
    status: 500,
    en: 'Something went wrong on our side. Please try again',
    zh: '服务出错了，请重试',
  },
  DATABASE_UNAVAILABLE: {
    status: 503,
    en: 'Milepost is unavailable for a moment. Please try again',
    zh: '服务暂时不可用，请稍后重试',
  },
};
