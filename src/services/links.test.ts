import { Linking } from 'react-native';

import { deviceLinks } from './links';

it('opens a URL', async () => {
  await deviceLinks.openUrl('https://store.example/subscriptions');

  expect(Linking.openURL).toHaveBeenCalledWith('https://store.example/subscriptions');
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(deviceLinks.openUrl('https://store.example')).rejects.toThrow('No Activity found');
});

it("opens the app's page in the system settings", async () => {
  await deviceLinks.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
