import { chat } from './chat';
import { checkouts } from './checkouts';
import { sellOffers } from './offers';

export const activities = [sellOffers, chat, checkouts];
