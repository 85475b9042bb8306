import Database from 'lucide-react-native/icons/database';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { LegalDocument, type LegalSection } from '@/components/legal/LegalDocument';

// These statements must match src/api/generationClient.ts and the server's tables and logs.
const SECTIONS: LegalSection[] = [
  {
    icon: Send,
    title: 'What leaves your phone when you generate',
    points: [
      'Your topic, with the language, style and length you chose.',
      "A random ID for this install and today's date on your phone, to count your daily generations.",
      "With Pro, the store's proof of purchase. It holds no name or card details. On Android, we check it with Google Play.",
      'Your IP address, as with any internet request.',
    ],
  },
  {
    icon: Sparkles,
    title: 'An AI model writes your slides',
    points: [
      "Our server passes your topic, language, style and length to an AI model, which another company may run under its own privacy terms. It isn't told who you are.",
      'Leave personal and confidential details out of your topic. Add them to the slides afterwards: edits are never sent.',
    ],
  },
  {
    icon: Database,
    title: 'What our server keeps',
    points: [
      'It neither stores nor logs your topic or your slides.',
      'For a few days, how often you generated, under your install ID and IP address or, with Pro, your subscription.',
      'With Pro, an ID for your subscription and its end date, until about a week after it ends.',
      "A log of each generation's time, language, length and result, and of errors. It doesn't say who you are.",
    ],
  },
  {
    icon: Smartphone,
    title: 'What stays on your phone',
    points: [
      'Your decks, edits, speaker notes and photos. We have no copy.',
      "A deck leaves only when you share it, or as part of your iPhone's own backup.",
      'Your settings and the reminder, which your phone schedules by itself.',
      'To erase your decks, use “Delete all decks” in Account, or uninstall Deckbeam.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalDocument
      titlePrefix="Your"
      titleEmphasis="privacy"
      summary="No account, no ads, and we never sell your data."
      sections={SECTIONS}
    />
  );
}
