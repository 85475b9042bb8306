import { createConnectivityStore } from './connectivityStore';

it('applies the result of a check', async () => {
  const store = createConnectivityStore({ checkOnline: async () => false });

  await store.getState().refreshOnline();

  expect(store.getState().isOnline).toBe(false);
});

it.each([true, false])('retains isOnline %s from an event during a check', async (isOnline) => {
  const store = createConnectivityStore({ checkOnline: async () => !isOnline });
  const staleCheck = store.getState().refreshOnline();

  store.getState().setOnline(isOnline);
  await staleCheck;

  expect(store.getState().isOnline).toBe(isOnline);
});
