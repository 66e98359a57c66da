export const PURCHASE = {
  heading: 'Ads',
  buy: 'Remove ads',
  owned: 'Ads are removed',
  restore: 'Restore purchase',
};

export const purchaseNote = (charges: boolean): string =>
  `Every calculator is free, with or without ads.${charges ? '' : ' This build has no store billing, so nothing is charged.'}`;

export const PURCHASE_OUTCOMES = {
  buy: {
    owned: 'Ads removed. Thank you.',
    notOwned: 'Purchase cancelled.',
    failed: 'The purchase failed. Try again.',
  },
  restore: {
    owned: 'Purchase restored.',
    notOwned: 'No earlier purchase was found.',
    failed: 'The purchase could not be restored. Try again.',
  },
};
