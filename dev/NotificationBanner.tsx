import { FLOATING_SHADOW, PALETTES, RADII } from '@centilitre/mobile/src/theme/tokens';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

const STATUS_BAR_CLEARANCE = 52;

interface NotificationBannerProps {
  title: string;
  body: string;
  onPress: () => void;
}

/** Imitates a system notification. It is outside the app's providers, hence the plain styles. */
export function NotificationBanner({
  title,
  body,
  onPress,
}: NotificationBannerProps): ReactElement {
  const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors.surfaceMuted }]}
    >
      <View aria-hidden style={styles.appIcon}>
        <Text style={styles.appInitial}>C</Text>
      </View>
      <View style={styles.texts}>
        <Text style={[styles.title, { color: colors.textPrimary }]}>{title}</Text>
        <Text style={{ color: colors.textPrimary }}>{body}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: STATUS_BAR_CLEARANCE,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADII.sheet,
    ...FLOATING_SHADOW,
  },
  appIcon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: PALETTES.light.accent,
  },
  appInitial: { color: PALETTES.light.onAccent, fontSize: 20, fontWeight: '700' },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 15, fontWeight: '600' },
});
