export const shopMessages = {
  SHOP_NOT_REGISTERED: { status: 404, en: 'Register your shop first', zh: '请先登记门店' },
  SHOP_ALREADY_REGISTERED: {
    status: 409,
    en: 'This account already has a shop',
    zh: '该账号已登记过门店',
  },
  SHOP_VERSION_CHANGED: {
    status: 409,
    en: 'This shop changed after you opened it. Check the latest details, then decide',
    zh: '门店资料已有更新，请查看最新资料后再审核',
  },
  SHOP_PIN_OUTSIDE_CITY: {
    en: 'The map pin is far from the chosen city. Check the city, and that latitude and longitude aren’t swapped',
    zh: '地图位置离所选城市太远，请检查城市是否选对、经纬度是否填反',
  },
  LICENCE_LENGTH_INVALID: {
    en: 'A licence number has 18 characters; this one has {length}',
    zh: '统一社会信用代码应为 18 位，当前为 {length} 位',
  },
  LICENCE_CHARACTER_INVALID: {
    en: 'Check the “{character}”: a licence number has only digits and letters, and never I, O, S, V or Z',
    zh: '请核对“{character}”：统一社会信用代码只含数字和字母，且不含 I、O、S、V、Z',
  },
};

export const shopFieldLabels = {
  name: { en: 'Shop name', zh: '门店名称' },
  category: { en: 'Category', zh: '门店类别' },
  city: { en: 'City', zh: '城市' },
  cityCode: { en: 'City', zh: '城市' },
  address: { en: 'Address', zh: '地址' },
  lat: { en: 'Latitude', zh: '纬度' },
  lng: { en: 'Longitude', zh: '经度' },
  pin: { en: 'Map pin', zh: '地图位置' },
  hours: { en: 'Opening hours', zh: '营业时间' },
  licenceNo: { en: 'Business licence number', zh: '营业执照号' },
  licencePhotoKey: { en: 'Licence photo', zh: '营业执照照片' },
  photoKeys: { en: 'Storefront photos', zh: '门店照片' },
  version: { en: 'Version', zh: '版本号' },
  period: { en: 'Period', zh: '统计周期' },
};
