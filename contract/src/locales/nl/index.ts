import type { Texts } from '../../texts';
import accounts from './accounts';
import addresses from './addresses';
import admin from './admin';
import app from './app';
import auth from './auth';
import cart from './cart';
import chat from './chat';
import checkout from './checkout';
import countries from './countries';
import deals from './deals';
import drafts from './drafts';
import erasure from './erasure';
import errors from './errors';
import fields from './fields';
import home from './home';
import media from './media';
import myStore from './myStore';
import notifications from './notifications';
import offers from './offers';
import orders from './orders';
import photos from './photos';
import products from './products';
import profile from './profile';
import repairs from './repairs';
import sandbox from './sandbox';
import search from './search';
import sell from './sell';
import settings from './settings';
import storePicker from './storePicker';
import stores from './stores';
import support from './support';
import wallet from './wallet';
import wishlist from './wishlist';

export default {
  accounts,
  addresses,
  admin,
  app,
  auth,
  cart,
  chat,
  checkout,
  countries,
  deals,
  drafts,
  erasure,
  errors,
  fields,
  home,
  media,
  myStore,
  notifications,
  offers,
  orders,
  photos,
  products,
  profile,
  repairs,
  sandbox,
  search,
  sell,
  settings,
  storePicker,
  stores,
  support,
  wallet,
  wishlist,
} satisfies Texts;
