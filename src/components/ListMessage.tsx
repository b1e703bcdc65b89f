import type { ReactElement } from 'react';
import { Text } from './Text';

interface ListMessageProps {
  text: string;
  padding?: number;
}

/** Says why a list has no rows, or no more rows. */
export function ListMessage({ text, padding = 32 }: ListMessageProps): ReactElement {
  return (
    <Text variant="detail" color="textTertiary" style={{ padding, textAlign: 'center' }}>
      {text}
    </Text>
  );
}
