import type { Texts } from '../../texts';
import accounts from './accounts';
import app from './app';
import auth from './auth';
import countries from './countries';
import errors from './errors';
import fields from './fields';
import media from './media';
import offers from './offers';
import profile from './profile';
import stores from './stores';
import wallet from './wallet';

export default {
  accounts,
  app,
  auth,
  countries,
  errors,
  fields,
  media,
  offers,
  profile,
  stores,
  wallet,
} satisfies Texts;
