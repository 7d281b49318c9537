export const newsMessages = {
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
