import type { StyleProp, ViewStyle } from 'react-native';

export type ProductId = 'single_request' | 'watch_monthly';

export interface Product {
  id: ProductId;
  /** Localized by the store, such as "2,99 €", without the billing period. */
  price: string;
}

type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'failed' | 'unavailable' };

/** The app store. It grants nothing: only the server does, from a receipt. */
export interface Billing {
  /** Returns an empty list when purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<PurchaseResult>;
  /** Returns the receipts that the store holds. It runs unattended, so it must never prompt. */
  restore(): Promise<string[]>;
  /** Acknowledges the transaction to the store, once the server has granted it. Safe to repeat. */
  validate(receipt: string): Promise<void>;
}

export type RewardResult = 'completed' | 'dismissed' | 'failed' | 'unavailable';

export interface Rewards {
  /** False when the build has no ad provider, so that screens need not offer a video. */
  isAvailable: boolean;
  /** Plays a video. The ad provider confirms `rewardId`, a single-use ID, to the server. */
  showRewarded(rewardId: string): Promise<RewardResult>;
}

/** The banner renders nothing until an ad has loaded, and nothing on failure. */
export interface AdBannerProps {
  style?: StyleProp<ViewStyle>;
}
