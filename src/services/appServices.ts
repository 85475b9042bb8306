import type { GenerationClient } from '@/api/generationClient';
import type { SqlConnection } from '@/database/connection';
import type { DeviceLocale } from '@/deck/languageMatching';

import type { BackButtonService } from './backButton';
import type { BillingService } from './billing/billingService';
import type { DisplayService } from './display';
import type { ExportFileService } from './exportFiles';
import type { FileStorage } from './fileStorage';
import type { FontFileReader } from './fontFiles';
import type { LinkService } from './links';
import type { NetworkService } from './network';
import type { PhotoService } from './photos';
import type { ReminderService } from './reminders';

/** Everything outside the app's own code. An entry point passes it to `createApp`. */
export interface AppServices {
  openDatabase(): Promise<SqlConnection>;
  createId(): string;
  getDeviceLocales(): DeviceLocale[];
  readFontFile: FontFileReader;
  generation: GenerationClient;
  network: NetworkService;
  billing: BillingService;
  reminders: ReminderService;
  links: LinkService;
  backButton: BackButtonService;
  display: DisplayService;
  photos: PhotoService;
  photoFiles: FileStorage;
  thumbnailFiles: FileStorage;
  exportFiles: ExportFileService;
}
