import { pushPayloadSchema, SECOND_MS } from '@centilitre/domain';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FakePush } from '../fakePush';
import { NotificationBanner } from '../NotificationBanner';
import { pollPushes, type ReceivedPush } from '../pushPolling';

const DISPLAY_DURATION_MS = 10 * SECOND_MS;

interface PushForwardingProps {
  relayUrl: string;
  push: FakePush;
  children: ReactNode;
}

/**
 * Plays the phone's notification centre: shows the dev server's pushes over the app, and passes
 * their arrival and taps to the fake. An entry point wraps the app in it:
 *
 *     <PushForwarding relayUrl={services.config.relayUrl} push={services.push}>
 *       <App services={services} />
 *     </PushForwarding>
 */
export function PushForwarding({ relayUrl, push, children }: PushForwardingProps): ReactElement {
  const [queuedPushes, setQueuedPushes] = useState<ReceivedPush[]>([]);
  const [shownPush] = queuedPushes;

  useEffect(
    () =>
      pollPushes(relayUrl, push, (receivedPush) => {
        push.emitMessage({ payload: pushPayloadSchema.parse(receivedPush), isTapped: false });
        setQueuedPushes((pushes) => [...pushes, receivedPush]);
      }),
    [relayUrl, push],
  );

  useEffect(() => {
    if (!shownPush) return undefined;
    const showNextPush = (): void => setQueuedPushes((pushes) => pushes.slice(1));
    const timer = setTimeout(showNextPush, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [shownPush]);

  function handleTap(): void {
    push.emitMessage({ payload: pushPayloadSchema.parse(shownPush), isTapped: true });
    setQueuedPushes((pushes) => pushes.slice(1));
  }

  return (
    <View style={{ flex: 1 }}>
      {children}
      {shownPush && (
        <NotificationBanner title={shownPush.title} body={shownPush.body} onPress={handleTap} />
      )}
    </View>
  );
}
