import { Platform } from 'react-native';

import { PRO_PRODUCT_ID } from './billingService';

const ANDROID_PACKAGE = 'app.deckbeam';

/** Returns the link that opens the system's subscription settings. */
export function getManagementUrl(): string {
  return Platform.OS === 'android'
    ? `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${ANDROID_PACKAGE}`
    : 'https://apps.apple.com/account/subscriptions';
}
