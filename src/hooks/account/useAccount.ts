import { BILLING_MESSAGES } from '@/constants/billingMessages';
import type { Settings } from '@/database/settingsRepository';
import { getSubscriptionTerm, type SubscriptionTerm } from '@/deck/entitlement';
import type { LanguageCode } from '@/deck/languages';
import type { DeckStyle } from '@/deck/types';
import {
  useAppContainer,
  useDeckListStore,
  useEntitlementStore,
  useReminderStore,
  useSettingsStore,
  useToastStore,
  useUsageStore,
} from '@/hooks/useAppContainer';
import { useProGate } from '@/hooks/useProGate';
import { getManagementUrl } from '@/services/billing/managementUrl';

const FAILURE_MESSAGES = {
  saveSetting: "Couldn't save that setting. Your phone may be out of storage.",
  changeReminder: "Couldn't change the reminder. Try again.",
  openStore: "Couldn't open the store. Look under Subscriptions in its app.",
  openSettings: "Couldn't open Settings. Look for Deckbeam in your phone's Settings app.",
  deleteDecks: "Couldn't delete your decks. Try again.",
};

const RESTORE_TONES = {
  restored: 'success',
  nothingToRestore: 'info',
  unavailable: 'danger',
} as const;

interface Account {
  isPro: boolean;
  term: SubscriptionTerm | null;
  generationsUsed: number;
  isRestoring: boolean;
  settings: Settings;
  isNotificationDenied: boolean;
  openPaywall(): void;
  manageSubscription(): void;
  restorePurchases(): void;
  setDefaultLanguage(language: LanguageCode): void;
  setDefaultStyle(style: DeckStyle): void;
  setReminderEnabled(isEnabled: boolean): void;
  openSystemSettings(): void;
  deleteAllDecks(): void;
}

export function useAccount(): Account {
  const { links } = useAppContainer().services;
  const { isPro, entitlement, activeRequest, restorePurchases } = useEntitlementStore(
    (state) => state
  );
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { permission, setReminderEnabled } = useReminderStore((state) => state);
  const generationsUsed = useUsageStore((state) => state.counter.generationsUsed);
  const deleteAllDecks = useDeckListStore((state) => state.deleteAllDecks);
  const showToast = useToastStore((state) => state.showToast);
  const requirePro = useProGate();

  function reportFailure(taskName: keyof typeof FAILURE_MESSAGES, task: Promise<void>): void {
    task.catch(() => showToast(FAILURE_MESSAGES[taskName], 'danger'));
  }

  async function restoreWithToast(): Promise<void> {
    const outcome = await restorePurchases();
    if (outcome !== 'cancelled') showToast(BILLING_MESSAGES[outcome], RESTORE_TONES[outcome]);
  }

  async function deleteDecksWithToast(): Promise<void> {
    await deleteAllDecks();
    showToast('All decks deleted.', 'success');
  }

  return {
    isPro,
    term: isPro && entitlement ? getSubscriptionTerm(entitlement, new Date()) : null,
    generationsUsed,
    isRestoring: activeRequest === 'restore',
    settings,
    isNotificationDenied: permission === 'denied',
    openPaywall: () => requirePro('upgrade'),
    manageSubscription: () => reportFailure('openStore', links.openUrl(getManagementUrl())),
    restorePurchases: () => void restoreWithToast(),
    setDefaultLanguage: (defaultLanguage) =>
      reportFailure('saveSetting', updateSettings({ defaultLanguage })),
    setDefaultStyle: (defaultStyle) =>
      reportFailure('saveSetting', updateSettings({ defaultStyle })),
    setReminderEnabled: (isEnabled) =>
      reportFailure('changeReminder', setReminderEnabled(isEnabled)),
    openSystemSettings: () => reportFailure('openSettings', links.openAppSettings()),
    deleteAllDecks: () => reportFailure('deleteDecks', deleteDecksWithToast()),
  };
}
