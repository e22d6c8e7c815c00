import { StyleSheet, View } from 'react-native';

/** A drawn street with a bus, in place of a camera's picture. */
export function StreetScene() {
  return (
    <View style={styles.sky}>
      <View style={styles.road} />
      <View style={styles.bus}>
        <View style={styles.sign} />
        <View style={styles.windscreen} />
        <View style={styles.lamps}>
          <View style={styles.lamp} />
          <View style={styles.lamp} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, alignItems: 'center', backgroundColor: '#64748B' },
  road: { position: 'absolute', inset: 0, top: '46%', backgroundColor: '#334155' },
  bus: {
    position: 'absolute',
    top: '20%',
    width: '56%',
    height: '30%',
    gap: 8,
    padding: 14,
    borderRadius: 24,
    backgroundColor: '#4F46E5',
  },
  sign: { flex: 2, borderRadius: 8, backgroundColor: '#0F172A' },
  windscreen: { flex: 6, borderRadius: 10, backgroundColor: '#A5B4FC' },
  lamps: { flex: 2, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  lamp: { width: 30, height: 16, borderRadius: 8, backgroundColor: '#FEF3C7' },
});
