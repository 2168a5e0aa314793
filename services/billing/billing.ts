import type { ProductId } from '@embroidery/server/contract';

export interface Product {
  id: ProductId;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

/** `pending`: the store has sold it, and the server has yet to hear. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'declined';

/** A store. It reports each sale to the server, which alone grants credits. */
export interface Billing {
  listProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Reports again any sale that the server may have missed. */
  restore(): Promise<void>;
  /** Returns the way to stop listening. */
  onEntitlementChanged(listener: () => void): () => void;
}

export const BUYING_UNAVAILABLE = 'Buying is not available in this version of the app';

export const NO_STORE: Billing = {
  listProducts: async () => [],
  purchase: () => Promise.reject(new Error(BUYING_UNAVAILABLE)),
  restore: async () => {},
  onEntitlementChanged: () => () => {},
};
