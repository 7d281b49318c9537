import { normalizeIdentifier } from './text.js';

/** The most common makes come first, then the rest by English name. `py` is pinyin. */
export const CAR_BRANDS = [
  { en: 'BYD', zh: '比亚迪', py: 'bi ya di' },
  { en: 'Volkswagen', zh: '大众', py: 'da zhong' },
  { en: 'Toyota', zh: '丰田', py: 'feng tian' },
  { en: 'Honda', zh: '本田', py: 'ben tian' },
  { en: 'Geely', zh: '吉利', py: 'ji li' },
  { en: 'Changan', zh: '长安', py: 'chang an' },
  { en: 'Nissan', zh: '日产', py: 'ri chan' },
  { en: 'Wuling', zh: '五菱', py: 'wu ling' },
  { en: 'Chery', zh: '奇瑞', py: 'qi rui' },
  { en: 'Buick', zh: '别克', py: 'bie ke' },
  { en: 'Haval', zh: '哈弗', py: 'ha fu' },
  { en: 'Tesla', zh: '特斯拉', py: 'te si la' },
  { en: 'BMW', zh: '宝马', py: 'bao ma' },
  { en: 'Mercedes-Benz', zh: '奔驰', py: 'ben chi' },
  { en: 'Audi', zh: '奥迪', py: 'ao di' },
  { en: 'Acura', zh: '讴歌', py: 'ou ge' },
  { en: 'Aion', zh: '埃安', py: 'ai an' },
  { en: 'AITO', zh: '问界', py: 'wen jie' },
  { en: 'Arcfox', zh: '极狐', py: 'ji hu' },
  { en: 'Avatr', zh: '阿维塔', py: 'a wei ta' },
  { en: 'BAIC', zh: '北汽', py: 'bei qi' },
  { en: 'Baojun', zh: '宝骏', py: 'bao jun' },
  { en: 'Bentley', zh: '宾利', py: 'bin li' },
  { en: 'Bestune', zh: '奔腾', py: 'ben teng' },
  { en: 'Cadillac', zh: '凯迪拉克', py: 'kai di la ke' },
  { en: 'Chevrolet', zh: '雪佛兰', py: 'xue fo lan' },
  { en: 'Citroen', zh: '雪铁龙', py: 'xue tie long' },
  { en: 'Deepal', zh: '深蓝', py: 'shen lan' },
  { en: 'Denza', zh: '腾势', py: 'teng shi' },
  { en: 'Dongfeng', zh: '东风', py: 'dong feng' },
  { en: 'Exeed', zh: '星途', py: 'xing tu' },
  { en: 'Fangchengbao', zh: '方程豹', py: 'fang cheng bao' },
  { en: 'Fiat', zh: '菲亚特', py: 'fei ya te' },
  { en: 'Ford', zh: '福特', py: 'fu te' },
  { en: 'Foton', zh: '福田', py: 'fu tian' },
  { en: 'GAC Trumpchi', zh: '广汽传祺', py: 'guang qi chuan qi' },
  { en: 'Geely Galaxy', zh: '吉利银河', py: 'ji li yin he' },
  { en: 'Great Wall', zh: '长城', py: 'chang cheng' },
  { en: 'Haima', zh: '海马', py: 'hai ma' },
  { en: 'Hongqi', zh: '红旗', py: 'hong qi' },
  { en: 'Hyundai', zh: '现代', py: 'xian dai' },
  { en: 'IM', zh: '智己', py: 'zhi ji' },
  { en: 'Infiniti', zh: '英菲尼迪', py: 'ying fei ni di' },
  { en: 'Isuzu', zh: '五十铃', py: 'wu shi ling' },
  { en: 'JAC', zh: '江淮', py: 'jiang huai' },
  { en: 'Jaguar', zh: '捷豹', py: 'jie bao' },
  { en: 'Jeep', zh: '吉普', py: 'ji pu' },
  { en: 'Jetour', zh: '捷途', py: 'jie tu' },
  { en: 'Jetta', zh: '捷达', py: 'jie da' },
  { en: 'JMC', zh: '江铃', py: 'jiang ling' },
  { en: 'Kia', zh: '起亚', py: 'qi ya' },
  { en: 'Land Rover', zh: '路虎', py: 'lu hu' },
  { en: 'Leapmotor', zh: '零跑', py: 'ling pao' },
  { en: 'Lexus', zh: '雷克萨斯', py: 'lei ke sa si' },
  { en: 'Li Auto', zh: '理想', py: 'li xiang' },
  { en: 'Lincoln', zh: '林肯', py: 'lin ken' },
  { en: 'Luxeed', zh: '智界', py: 'zhi jie' },
  { en: 'Lynk & Co', zh: '领克', py: 'ling ke' },
  { en: 'Maserati', zh: '玛莎拉蒂', py: 'ma sha la di' },
  { en: 'Maxus', zh: '上汽大通', py: 'shang qi da tong' },
  { en: 'Mazda', zh: '马自达', py: 'ma zi da' },
  { en: 'MG', zh: '名爵', py: 'ming jue' },
  { en: 'MINI', zh: '迷你', py: 'mi ni' },
  { en: 'Mitsubishi', zh: '三菱', py: 'san ling' },
  { en: 'Neta', zh: '哪吒', py: 'ne zha' },
  { en: 'NIO', zh: '蔚来', py: 'wei lai' },
  { en: 'Onvo', zh: '乐道', py: 'le dao' },
  { en: 'Ora', zh: '欧拉', py: 'ou la' },
  { en: 'Peugeot', zh: '标致', py: 'biao zhi' },
  { en: 'Porsche', zh: '保时捷', py: 'bao shi jie' },
  { en: 'Renault', zh: '雷诺', py: 'lei nuo' },
  { en: 'Roewe', zh: '荣威', py: 'rong wei' },
  { en: 'Skoda', zh: '斯柯达', py: 'si ke da' },
  { en: 'Subaru', zh: '斯巴鲁', py: 'si ba lu' },
  { en: 'Suzuki', zh: '铃木', py: 'ling mu' },
  { en: 'Tank', zh: '坦克', py: 'tan ke' },
  { en: 'Venucia', zh: '启辰', py: 'qi chen' },
  { en: 'Volvo', zh: '沃尔沃', py: 'wo er wo' },
  { en: 'Voyah', zh: '岚图', py: 'lan tu' },
  { en: 'Wey', zh: '魏牌', py: 'wei pai' },
  { en: 'Xiaomi', zh: '小米', py: 'xiao mi' },
  { en: 'XPeng', zh: '小鹏', py: 'xiao peng' },
  { en: 'Zeekr', zh: '极氪', py: 'ji ke' },
];

const searchEntries = CAR_BRANDS.map((brand) => {
  const pinyinInitials = brand.py.match(/\b\w/g).join('');
  const terms = [brand.en, brand.zh, brand.py, pinyinInitials].map(normalizeIdentifier);
  return { brand, terms };
});

function filterBrands(matchesTerm) {
  return searchEntries.filter(({ terms }) => terms.some(matchesTerm)).map(({ brand }) => brand);
}

/** Searches by English name, Chinese name, pinyin or pinyin initials. Prefix matches come first. */
export function searchCarBrands(query) {
  const searchText = normalizeIdentifier(query);
  const prefixMatches = filterBrands((term) => term.startsWith(searchText));
  const substringMatches = filterBrands((term) => term.includes(searchText));
  return [...new Set([...prefixMatches, ...substringMatches])];
}
