/** The remove-ads unlock. Any call may reject. */
export interface Purchases {
  /** False where buying takes no money, which the app then says. */
  readonly charges: boolean;
  isAdsRemoved(): Promise<boolean>;
  /** False when the user backed out. */
  buy(): Promise<boolean>;
  /** False when there is no earlier purchase. */
  restore(): Promise<boolean>;
}
