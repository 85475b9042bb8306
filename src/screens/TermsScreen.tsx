import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import Presentation from 'lucide-react-native/icons/presentation';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { LegalDocument, type LegalSection } from '@/components/legal/LegalDocument';
import { FREE_DAILY_LIMIT, PRO_DAILY_LIMIT } from '@/deck/quota';

const SECTIONS: LegalSection[] = [
  {
    icon: Crown,
    title: 'Free and Pro',
    points: [
      `You can generate ${FREE_DAILY_LIMIT} Short or Medium decks a day for free, and edit and present without limit.`,
      `Pro adds export, Long decks and unlimited generation, with a fair-use cap of ${PRO_DAILY_LIMIT} a day.`,
      'Regenerating a deck counts as a generation. The count resets at midnight, your time.',
    ],
  },
  {
    icon: CreditCard,
    title: 'Your subscription',
    points: [
      'The App Store or Google Play charges the price shown when you subscribe. Its terms apply too, and it handles refunds.',
      'Pro renews automatically. To stop it, cancel at least 24 hours before the renewal date, under “Manage subscription” in Account. Uninstalling does not cancel it.',
      "After you cancel, Pro lasts until the end of the period you've paid for, and you keep all your decks.",
    ],
  },
  {
    icon: Presentation,
    title: 'Your decks',
    points: [
      'We claim no rights to your decks. Use only photos that you have the right to use.',
      'An AI model writes the slides, and it can get facts, figures and quotes wrong. Check them before you present.',
      "We keep no copy of your decks, so we can't recover one that is deleted or lost.",
    ],
  },
  {
    icon: Scale,
    title: 'Fair use',
    points: [
      "Don't use Deckbeam for anything unlawful or harmful, or try to get around its limits. Some topics may be refused.",
      'Generation needs a connection, and may sometimes be unavailable.',
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalDocument
      titlePrefix="Terms of"
      titleEmphasis="use"
      summary="Your decks are yours, and you can cancel Pro at any time."
      sections={SECTIONS}
    />
  );
}
