import { Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

interface Banner {
  title: string;
  body: string;
  onPress(): void;
}

const DISPLAY_DURATION_MS = 6000;

const useBanners = create<Banner[]>(() => []);

function hideBanner(banner: Banner) {
  useBanners.setState((banners) => banners.filter((other) => other !== banner), true);
}

export function showPushBanner(banner: Banner) {
  useBanners.setState((banners) => [banner, ...banners], true);
  setTimeout(() => hideBanner(banner), DISPLAY_DURATION_MS);
}

/** Shows received pushes, newest first, as the phone's system would. */
export function PushBanner() {
  const banners = useBanners();
  return (
    <View style={styles.stack}>
      {banners.map((banner, index) => (
        <Pressable
          key={index}
          role="button"
          testID="push-banner"
          onPress={() => {
            hideBanner(banner);
            banner.onPress();
          }}
          style={styles.banner}
        >
          <Text style={styles.source}>Lopin · maintenant</Text>
          <Text style={styles.title}>{banner.title}</Text>
          <Text style={styles.body}>{banner.body}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', top: 8, left: 8, right: 8, gap: 6 },
  banner: {
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 20,
    backgroundColor: '#f2f2f7',
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
  source: { fontSize: 12, color: '#636366' },
  title: { fontSize: 15, fontWeight: '700', color: '#1c1c1e' },
  body: { fontSize: 15, color: '#1c1c1e' },
});
