import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="section" role="heading" aria-level={2} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm } });
