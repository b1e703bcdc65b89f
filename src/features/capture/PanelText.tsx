import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../../components/Text';

/** The reading panel does not scroll, so larger text would leave no room for the list. */
const MAX_PANEL_FONT_SCALE = 1.3;

/** Text of the reading panel; by default one line of supporting text. */
export function PanelText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="detail"
      color="textTertiary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
      {...props}
    />
  );
}
