export const newsMessages = {
  NEWS_SCHEDULE_PASSED: {
    en: 'That time has passed in China. Choose a later one, or publish now',
    zh: '该时间已过，请选择更晚的时间或立即发布',
  },
  NEWS_LINK_TARGET_UNKNOWN: {
    status: 400,
    en: 'The linked offer doesn’t exist or has never been published',
    zh: '关联的商品或优惠券不存在，或尚未上架',
  },
};

export const newsFieldLabels = {
  body: { en: 'Body', zh: '正文' },
  coverKey: { en: 'Cover', zh: '封面' },
  publishedAt: { en: 'Publication time', zh: '发布时间' },
  link: { en: 'Link', zh: '关联内容' },
};
