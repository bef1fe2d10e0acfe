import type { cartRoutes } from '@marketplace/contract/cart';
import type { productRoutes } from '@marketplace/contract/products';
import { countAttempt, type Allowance } from '../../core/attempts';
import type { Handlers } from '../../core/handlers';
import { readCart, setCartQuantity } from './cart';
import { createProduct, editProduct } from './edit';
import { listFeatured } from './featured';
import { listOwnProducts, listProducts } from './lists';
import { readProduct } from './products';
import { listWishlist, removeFromWishlist, saveToWishlist } from './wishlist';

const productsPerOwner: Allowance = { name: 'product', max: 2000, perMinutes: 60 };

export const catalogueHandlers: Handlers<typeof productRoutes & typeof cartRoutes> = {
  listProducts: ({ query }, context) => listProducts(context, query),
  listFeaturedProducts: async (_, context) => ({
    items: await listFeatured(context),
    nextCursor: null,
  }),
  listOwnProducts: ({ caller, query }, context) =>
    listOwnProducts(context, caller.storeId, query.cursor),
  readProduct: ({ caller, params }, context) => readProduct(context, params.id, caller),

  createProduct: ({ caller, body, commit }) =>
    commit(async (tx) => {
      await countAttempt(tx, productsPerOwner, caller.userId);
      return readProduct(tx, await createProduct(tx, caller.userId, body), caller);
    }),
  editProduct: ({ caller, params, body, commit }) =>
    commit(async (tx) => {
      await editProduct(tx, caller.userId, params.id, body);
      return readProduct(tx, params.id, caller);
    }),

  listWishlist: ({ caller, query }, context) => listWishlist(context, caller.userId, query.cursor),
  async saveToWishlist({ caller, params }, context) {
    await saveToWishlist(context, caller.userId, params.productId);
    return { ok: true };
  },
  async removeFromWishlist({ caller, params }, context) {
    await removeFromWishlist(context, caller.userId, params.productId);
    return { ok: true };
  },

  readCart: ({ caller }, context) => readCart(context, caller.userId),
  async setCartQuantity({ caller, params, body }, context) {
    const held = await setCartQuantity(context, caller, params.productId, body.quantity);
    const cart = await readCart(context, caller.userId);
    return { ...cart, cappedAt: held < body.quantity ? held : null };
  },
};
