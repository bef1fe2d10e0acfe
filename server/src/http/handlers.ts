import type { routes } from '@marketplace/contract/routes';
import type { Handlers } from '../core/handlers';
import { addressHandlers } from '../modules/accounts/addresses';
import { externalSignInHandlers } from '../modules/accounts/externalSignIn';
import { accountHandlers } from '../modules/accounts/routes';
import { adminDealHandlers } from '../modules/admin/dealRoutes';
import { adminHandlers } from '../modules/admin/routes';
import { catalogueHandlers } from '../modules/catalogue/routes';
import { categoryHandlers } from '../modules/categories/routes';
import { chatHandlers } from '../modules/chat/routes';
import { erasureHandlers } from '../modules/erasure/routes';
import { mediaHandlers } from '../modules/media/routes';
import { notificationHandlers } from '../modules/notifications/routes';
import { offerHandlers } from '../modules/offers/routes';
import { orderHandlers } from '../modules/orders/routes';
import { repairHandlers } from '../modules/repairs/routes';
import { storeHandlers } from '../modules/stores/routes';
import { supportHandlers } from '../modules/support/routes';
import { walletHandlers } from '../modules/wallet/routes';

export const handlers: Handlers<typeof routes> = {
  ...accountHandlers,
  ...addressHandlers,
  ...adminHandlers,
  ...adminDealHandlers,
  ...catalogueHandlers,
  ...categoryHandlers,
  ...erasureHandlers,
  ...externalSignInHandlers,
  ...chatHandlers,
  ...mediaHandlers,
  ...notificationHandlers,
  ...offerHandlers,
  ...orderHandlers,
  ...repairHandlers,
  ...storeHandlers,
  ...supportHandlers,
  ...walletHandlers,

  async checkHealth(_, { executeSql }) {
    await executeSql('select 1');
    return { ok: true };
  },
};
