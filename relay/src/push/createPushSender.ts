import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushConfig } from './pushConfig';
import type { PlatformSender, PushPlatform, PushSender } from './pushSender';

export function createPushSender({ apns, fcm }: PushConfig): PushSender {
  const senders = new Map<PushPlatform, PlatformSender>();
  if (apns) senders.set('ios', createApnsSender(apns));
  if (fcm) senders.set('android', createFcmSender(fcm));

  return {
    platforms: [...senders.keys()],
    async send(message) {
      const sender = senders.get(message.platform);
      if (!sender) throw new Error(`platform ${message.platform} has no push credentials`);
      return sender.send(message);
    },
    async close() {
      await Promise.all([...senders.values()].map((sender) => sender.close()));
    },
  };
}
