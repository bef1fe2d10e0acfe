import { sellOffers } from './offers';

export const activities = [sellOffers];
