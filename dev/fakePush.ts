import type { PushChannel, PushMessage } from '@centilitre/mobile/src/services/push';

import { answerPrompt, type FakePermission } from './fakePermission';
import { createListenerSet } from './listenerSet';

const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePush extends PushChannel {
  permission: FakePermission;
  pushToken: string;
  isRegistered: boolean;
  /** A tap emitted before the app listens is delivered when it does, as on a cold start. */
  emitMessage: (message: PushMessage) => void;
  rotateToken: (pushToken: string) => void;
}

export function createFakePush(
  permission: FakePermission = { state: 'askable', promptAnswer: 'granted' },
): FakePush {
  const messageListeners = createListenerSet<PushMessage>();
  const tokenListeners = createListenerSet<string>();
  let launchMessage: PushMessage | null = null;

  const fake: FakePush = {
    permission,
    pushToken: FAKE_PUSH_TOKEN,
    isRegistered: false,
    getPermission: async () => permission.state,
    requestPermission: async () => answerPrompt(permission),
    async getToken() {
      fake.isRegistered = true;
      tokenListeners.emit(fake.pushToken);
      return { pushToken: fake.pushToken, platform: 'android' };
    },
    onTokenChange: tokenListeners.add,
    onMessage(listener) {
      if (launchMessage) listener(launchMessage);
      launchMessage = null;
      return messageListeners.add(listener);
    },
    async unregister() {
      fake.isRegistered = false;
    },
    emitMessage(message) {
      if (messageListeners.isEmpty() && message.isTapped) launchMessage = message;
      else messageListeners.emit(message);
    },
    rotateToken(pushToken) {
      fake.pushToken = pushToken;
      tokenListeners.emit(pushToken);
    },
  };
  return fake;
}
