import { chat } from './chat';
import { sellOffers } from './offers';

export const activities = [sellOffers, chat];
