export const accountMessages = {
  PASSWORD_LENGTH_INVALID: {
    en: 'Use {min} to {max} characters',
    zh: '密码长度须为 {min} 至 {max} 位',
  },
  PASSWORD_TOO_SIMPLE: { en: 'Include both letters and digits', zh: '密码须同时包含字母和数字' },
  PASSWORD_MISMATCH: { en: 'The passwords don’t match', zh: '两次输入的密码不一致' },
  WRONG_PASSWORD: { status: 400, en: 'That isn’t your current password', zh: '当前密码不正确' },
  WRONG_CREDENTIALS: {
    status: 400,
    en: 'Wrong phone number or password',
    zh: '手机号或密码不正确',
  },
  WRONG_ADMINISTRATOR_CREDENTIALS: {
    status: 400,
    en: 'Wrong username or password',
    zh: '用户名或密码不正确',
  },
  WRONG_SMS_CODE: {
    status: 400,
    en: 'Wrong code. Check the latest text message',
    zh: '验证码不正确，请查看最新一条短信',
  },
  SMS_CODE_EXPIRED: {
    status: 400,
    en: 'This code is no longer valid. Request a new one',
    zh: '验证码已失效，请重新获取',
  },
  SMS_CODE_RECENTLY_SENT: {
    status: 429,
    en: 'A code was just sent. You can request another in {seconds} s',
    zh: '验证码已发送，请 {seconds} 秒后再获取',
  },
  SMS_UNAVAILABLE: {
    status: 503,
    en: 'We couldn’t send the text message. Please try again',
    zh: '短信发送失败，请重试',
  },
  PHONE_ALREADY_REGISTERED: {
    status: 409,
    en: 'This number already has an account. Sign in instead',
    zh: '该手机号已注册，请直接登录',
  },
  PHONE_NOT_REGISTERED: {
    status: 409,
    en: 'This number has no account yet. Register instead',
    zh: '该手机号尚未注册，请先注册',
  },
  USERNAME_TAKEN: {
    status: 409,
    en: 'An administrator with this username already exists',
    zh: '该管理员用户名已存在',
  },
  ACCOUNT_HAS_OPEN_ORDERS: {
    status: 409,
    en: 'Complete or cancel your open orders before deleting the account',
    zh: '你还有未完成的订单，请完成或取消后再注销账号',
  },
  ACCOUNT_HAS_OPEN_SHOP_ORDERS: {
    status: 409,
    en: 'Complete or reject your shop’s open orders before deleting the account',
    zh: '你的门店还有未完成的订单，请处理完毕后再注销账号',
  },
};

export const accountFieldLabels = {
  phone: { en: 'Phone number', zh: '电话号码' },
  code: { en: 'SMS code', zh: '验证码' },
  password: { en: 'Password', zh: '密码' },
  currentPassword: { en: 'Current password', zh: '当前密码' },
  newPassword: { en: 'New password', zh: '新密码' },
  role: { en: 'Role', zh: '身份' },
  purpose: { en: 'Purpose', zh: '用途' },
  username: { en: 'Username', zh: '用户名' },
};
