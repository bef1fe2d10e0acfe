import type { Texts } from '../../texts';
import accounts from './accounts';
import countries from './countries';
import errors from './errors';
import fields from './fields';
import media from './media';
import offers from './offers';
import stores from './stores';
import wallet from './wallet';

export default {
  accounts,
  countries,
  errors,
  fields,
  media,
  offers,
  stores,
  wallet,
} satisfies Texts;
