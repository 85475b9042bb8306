import { Platform } from 'react-native';

import { getManagementUrl } from './managementUrl';
import appConfig from '../../../app.json';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions' +
      `?sku=deckbeam_pro_monthly&package=${appConfig.expo.android.package}`,
  ],
])('links to the subscription settings on %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getManagementUrl()).toBe(expectedUrl);
});
