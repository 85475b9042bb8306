import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExportFormat } from '@/services/exportFiles';

/** What the presenter was trying to do when the Paywall opened. */
export type PaywallTrigger = 'generate' | 'regenerate' | 'longDeck' | 'upgrade' | ExportFormat;

export type TabParamList = {
  Home: undefined;
  MyDecks: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Generating: undefined;
  /** `slideIndex` is set by Presenter, to return to the slide last shown. */
  Editor: { deckId: string; slideIndex?: number };
  Presenter: { deckId: string; slideIndex: number };
  Export: { deckId: string; format: ExportFormat };
  Paywall: { trigger: PaywallTrigger };
  Privacy: undefined;
  Terms: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
