import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilMidnight } from '@/deck/quota';
import type { AppContainer } from '@/store/appContainer';
import { runInBackground } from '@/store/backgroundTask';

import { useAppContainer, useConnectivityStore, useUsageStore } from './useAppContainer';

const OFFLINE_POLL_INTERVAL_MS = 3000;

function handleAppOpen(container: AppContainer): void {
  const { connectivityStore, entitlementStore, reminderStore, settingsStore, usageStore } =
    container;
  const lastOpenedAt = new Date().toISOString();

  runInBackground('verify entitlement', entitlementStore.getState().verifyEntitlement());
  runInBackground('check connectivity', connectivityStore.getState().refreshOnline());
  runInBackground('refresh usage counter', usageStore.getState().refreshCounter());
  runInBackground('save lastOpenedAt', settingsStore.getState().updateSettings({ lastOpenedAt }));
  runInBackground('reschedule reminder', reminderStore.getState().rescheduleReminder());
}

/** Keeps the stores current across launch, foregrounding, system events and local midnight. */
export function useAppLifecycle(): void {
  const container = useAppContainer();
  const { services, connectivityStore, entitlementStore, usageStore } = container;
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const usageCounter = useUsageStore((state) => state.counter);

  useEffect(() => {
    handleAppOpen(container);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleAppOpen(container);
    });
    return () => subscription.remove();
  }, [container]);

  useEffect(
    () => services.billing.addTransactionListener(entitlementStore.getState().verifyEntitlement),
    [services, entitlementStore]
  );

  useEffect(
    () => services.network.addOnlineListener(connectivityStore.getState().setOnline),
    [services, connectivityStore]
  );

  // Android can omit the event that reports a restored connection.
  useEffect(() => {
    if (isOnline) return;
    const intervalId = setInterval(
      () => runInBackground('check connectivity', connectivityStore.getState().refreshOnline()),
      OFFLINE_POLL_INTERVAL_MS
    );
    return () => clearInterval(intervalId);
  }, [isOnline, connectivityStore]);

  // Each refresh replaces usageCounter, which schedules the timeout for the following midnight.
  useEffect(() => {
    const timeoutId = setTimeout(
      () => runInBackground('refresh usage counter', usageStore.getState().refreshCounter()),
      getMillisecondsUntilMidnight(new Date())
    );
    return () => clearTimeout(timeoutId);
  }, [usageCounter, usageStore]);
}
