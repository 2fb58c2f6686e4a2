import type { FuelCode, Locale } from '@centilitre/domain';
import type { Generated } from 'kysely';

import type { ApnsEnvironment, PushPlatform } from '../push/pushSender';
import type { PriceEvent } from './priceEvent';

interface SubscriptionTable {
  id: Generated<string>;
  installId: string;
  pushToken: string;
  platform: PushPlatform;
  apnsEnvironment: ApnsEnvironment;
  locale: Locale;
  /** Consecutive provider errors that blame the token. */
  tokenErrorCount: Generated<number>;
  uploadedAt: Date;
  /** The last upload or accepted push. */
  lastSeenAt: Date;
}

interface AlertRuleTable {
  subscriptionId: string;
  stationId: string;
  fuel: FuelCode;
  onDrop: boolean;
  onRestock: boolean;
  thresholdMilli: number | null;
}

/** Separate from the rules, which every upload replaces. */
interface DropCooldownTable {
  subscriptionId: string;
  stationId: string;
  fuel: FuelCode;
  endsAt: Date;
}

interface QueuedPushTable extends PriceEvent {
  id: Generated<string>;
  subscriptionId: string;
  platform: PushPlatform;
  eventId: string;
  expiresAt: Date;
  attemptCount: Generated<number>;
  /** On the database's clock, not the injected one: a provider's retry delay is real time. */
  nextAttemptAt: Generated<Date>;
}

export interface AlertTables {
  subscription: SubscriptionTable;
  alertRule: AlertRuleTable;
  dropCooldown: DropCooldownTable;
  queuedPush: QueuedPushTable;
}
