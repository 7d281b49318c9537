export const favoriteMessages = {
  FAVORITE_LIMIT_REACHED: {
    status: 409,
    en: 'You can save up to {max} favorites. Remove some first',
    zh: '最多可收藏 {max} 项，请先取消部分收藏',
  },
  FAVORITE_TIME_IN_FUTURE: {
    status: 400,
    en: 'The time a favorite was saved can’t be in the future',
    zh: '收藏时间不能晚于当前时间',
  },
};

export const favoriteFieldLabels = {
  targetType: { en: 'Favorite type', zh: '收藏类型' },
  targetId: { en: 'Favorite', zh: '收藏内容' },
  savedPriceCents: { en: 'Price when saved', zh: '收藏时的价格' },
};
