import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../theme/use-layout';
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
  const isSideBySide = useLayout().isLow && illustration !== undefined;
  return (
    <ScrollView contentContainerStyle={[styles.content, isSideBySide && styles.row]}>
      {icon && <Icon icon={icon} color="textTertiary" size={36} />}
      {illustration}
      <View style={[styles.body, isSideBySide && styles.rowBody]}>
        <View style={styles.texts}>
          <Text role="heading" variant="title" style={styles.centered}>
            {title}
          </Text>
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
        </View>
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  row: { flexDirection: 'row' },
  body: { width: '100%', maxWidth: 340, alignItems: 'center', gap: 20 },
  rowBody: { flex: 1 },
  texts: { gap: 8 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: 4 },
});
