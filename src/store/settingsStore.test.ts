import { failNextTransaction } from '@/testing/databaseFaults';
import { createTestServices } from '@/testing/testServices';

import { loadAppContainer } from './appContainer';

async function loadSettings(services) {
  return (await loadAppContainer(services)).settingsStore.getState().settings;
}

it('keeps installId across launches', async () => {
  const services = await createTestServices();
  const { installId } = await loadSettings(services);

  expect(await loadSettings(services)).toMatchObject({ installId });
});

it('stores both of two concurrent updates', async () => {
  const services = await createTestServices();
  const { updateSettings } = (await loadAppContainer(services)).settingsStore.getState();

  await Promise.all([
    updateSettings({ defaultStyle: 'bold' }),
    updateSettings({ reminderEnabled: false }),
  ]);

  expect(await loadSettings(services)).toMatchObject({
    defaultStyle: 'bold',
    reminderEnabled: false,
  });
});

it('reverts only the update whose write fails', async () => {
  const services = await createTestServices();
  const { settingsStore } = await loadAppContainer(services);
  const { updateSettings } = settingsStore.getState();
  await failNextTransaction(services);

  await Promise.allSettled([
    updateSettings({ defaultStyle: 'bold' }),
    updateSettings({ defaultLanguage: 'ja' }),
  ]);

  expect(settingsStore.getState().settings).toMatchObject({
    defaultStyle: 'minimal',
    defaultLanguage: 'ja',
  });
});
