import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  id: string;
  formattedPrice: string;
  /** In major units of `currencyCode`. */
  price: number;
  currencyCode: string;
};

export type NativePurchase = {
  transactionId: string;
  receipt: string;
};

export type NativePurchaseResult = {
  /** Absent when the payment is pending or the learner cancelled. */
  purchase?: NativePurchase;
  isPending: boolean;
};

/**
 * StoreKit 2 in ios/Handa/Billing and Play Billing in the Android package `app.handa.billing`.
 * A rejection's `code` is `network_error`, `billing_unavailable`, `product_unavailable`,
 * `already_owned` or `store_error`.
 */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  /** `accountId` is a UUID. */
  purchaseProduct(productId: string, accountId: string): Promise<NativePurchaseResult>;
  restorePurchases(): Promise<NativePurchase[]>;
  /** Emits every unfinished purchase through `onPurchaseUpdate`, then each later one. */
  startPurchaseUpdates(): void;
  finishTransaction(transactionId: string): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
