import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceServices } from './deviceServices';

jest.mock('expo/fetch', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

describe('openDatabase', () => {
  it('returns the same handle on every call', async () => {
    const services = createDeviceServices('https://api.example');

    expect(await services.openDatabase()).toBe(await services.openDatabase());
  });

  it('tries again after a failure', async () => {
    const services = createDeviceServices('https://api.example');
    openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
    await expect(services.openDatabase()).rejects.toThrow();

    await expect(services.openDatabase()).resolves.toEqual({});
  });
});
