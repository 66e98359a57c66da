import { NoBanner } from '@/ads/AdSlot';

/** An ad provider's banner plugs in here. */
export const banner = NoBanner;
