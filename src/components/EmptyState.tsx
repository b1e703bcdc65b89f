import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {icon && <Icon icon={icon} color="textTertiary" size={36} />}
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  texts: { maxWidth: 340, gap: 8 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: 4 },
});
