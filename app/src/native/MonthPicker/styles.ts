import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  wheels: { alignSelf: 'center', maxWidth: '100%' },
  row: { flexDirection: 'row' },
  wheel: { flex: 1 },
});
