import type { ComponentProps, ReactElement } from 'react';
import { MAX_PINNED_FONT_SCALE, Text } from '../../components/Text';

/** Text of the reading panel; by default one line of supporting text. */
export function PanelText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="detail"
      color="textTertiary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      {...props}
    />
  );
}
