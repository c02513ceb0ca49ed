import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface SandboxSheetProps {
  title: string;
  description: string;
  /** The first action is the primary one. */
  actions: { label: string; testID: string; onPress(): void }[];
  children?: ReactNode;
}

/** Uses the system's look rather than the app's theme, because it stands in for another program. */
export function SandboxSheet({ title, description, actions, children }: SandboxSheetProps) {
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
      <Text style={styles.badge}>BAC À SABLE</Text>
      <Text style={styles.title}>{title}</Text>
      <Text style={styles.description}>{description}</Text>
      {children}
      {actions.map(({ label, testID, onPress }, index) => (
        <Pressable
          key={testID}
          role="button"
          testID={testID}
          onPress={onPress}
          style={({ pressed }) => [
            styles.button,
            index === 0 && styles.primaryButton,
            pressed && styles.pressed,
          ]}
        >
          <Text style={[styles.label, index === 0 && styles.primaryLabel]}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: 8,
    padding: 20,
    paddingBottom: 48,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: '#f2f2f7',
  },
  badge: { fontSize: 12, fontWeight: '700', letterSpacing: 0.8, color: '#9a3412' },
  title: { fontSize: 20, fontWeight: '700', color: '#1c1c1e' },
  description: { marginBottom: 8, fontSize: 15, color: '#48484a' },
  button: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: '#ffffff',
  },
  primaryButton: { backgroundColor: '#1c1c1e' },
  pressed: { opacity: 0.7 },
  label: { fontSize: 16, fontWeight: '600', color: '#1c1c1e' },
  primaryLabel: { color: '#ffffff' },
});
