import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { DefaultStyleRow } from '@/components/account/DefaultStyleRow';
import { DeleteDecksRow } from '@/components/account/DeleteDecksRow';
import { ReminderRow } from '@/components/account/ReminderRow';
import { SubscriptionSummary } from '@/components/account/SubscriptionSummary';
import { LanguageRow } from '@/components/pickers/LanguageRow';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TitleBar } from '@/components/ui/TitleBar';
import { useAccount } from '@/hooks/account/useAccount';
import { colors, SCREEN_MARGIN } from '@/theme';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { settings } = account;

  return (
    <Screen hasTabBar>
      <TitleBar prefix="Your" emphasis="account" />
      <ScrollView contentContainerStyle={styles.content}>
        <SubscriptionSummary
          isPro={account.isPro}
          term={account.term}
          generationsUsed={account.generationsUsed}
          onUpgrade={account.openPaywall}
        />
        <ListGroup>
          <ListRow
            icon={CreditCard}
            label="Manage subscription"
            trailingIcon={ExternalLink}
            onPress={account.manageSubscription}
          />
          <ListRow
            icon={RotateCcw}
            label={account.isRestoring ? 'Restoring purchases…' : 'Restore purchases'}
            onPress={account.restorePurchases}>
            {account.isRestoring && <ActivityIndicator aria-hidden color={colors.icon} />}
          </ListRow>
        </ListGroup>

        <SectionLabel label="Preferences" />
        <ListGroup>
          <LanguageRow
            label="Default language"
            language={settings.defaultLanguage}
            onSelect={account.setDefaultLanguage}
          />
          <DefaultStyleRow deckStyle={settings.defaultStyle} onSelect={account.setDefaultStyle} />
          <ReminderRow
            isEnabled={settings.reminderEnabled}
            isPermissionDenied={account.isNotificationDenied}
            onChange={account.setReminderEnabled}
          />
          {account.isNotificationDenied && (
            <ListRow
              icon={Settings}
              label="Open Settings"
              description="Allow notifications for Deckbeam"
              trailingIcon={ExternalLink}
              onPress={account.openSystemSettings}
            />
          )}
        </ListGroup>

        <SectionLabel label="Your data" />
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            label="Privacy"
            description="Decks stay on this phone"
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={FileText}
            label="Terms of use"
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Terms')}
          />
          <DeleteDecksRow onConfirm={account.deleteAllDecks} />
        </ListGroup>
        <AppText variant="caption" color="secondaryText" align="center">
          Deckbeam {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 16 },
});
