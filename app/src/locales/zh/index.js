import account from './account.json';
import addresses from './addresses.json';
import cars from './cars.json';
import catalog from './catalog.json';
import checkout from './checkout.json';
import city from './city.json';
import common from './common.json';
import merchantOrders from './merchantOrders.json';
import coupons from './coupons.json';
import dashboard from './dashboard.json';
import favorites from './favorites.json';
import home from './home.json';
import mailing from './mailing.json';
import merchantShop from './merchantShop.json';
import news from './news.json';
import offers from './offers.json';
import orders from './orders.json';
import photos from './photos.json';
import pin from './pin.json';
import reviews from './reviews.json';
import shops from './shops.json';

export const zh = {
  account,
  addresses,
  cars,
  catalog,
  checkout,
  city,
  common,
  merchantOrders,
  coupons,
  dashboard,
  favorites,
  home,
  mailing,
  merchantShop,
  news,
  offers,
  orders,
  photos,
  pin,
  reviews,
  shops,
};
