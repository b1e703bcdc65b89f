import { createContext, use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { FONTS, TEXT_STYLES } from '../theme/typography';
import type { FontName, TextVariant } from '../theme/typography';
import { useColors } from '../theme/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's family and weight. */
  font?: FontName;
}

export const MAX_FONT_SCALE = 2;
export const MAX_PINNED_FONT_SCALE = 1.3;
/** Type that is already large grows less, as the system's own does. */
const MAX_VARIANT_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  count: 1.5,
  title: 1.7,
};

const IsPinnedContext = createContext(false);

/** Limits text growth in a bar that does not scroll, so that the content keeps its room. */
export function PinnedTextScale({ children }: { children: ReactNode }): ReactElement {
  return <IsPinnedContext value>{children}</IsPinnedContext>;
}

export function Text({
  variant = 'body',
  color = 'text',
  font,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = use(IsPinnedContext)
    ? MAX_PINNED_FONT_SCALE
    : (MAX_VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        font && { fontFamily: FONTS[font] },
        style,
      ]}
      {...props}
    />
  );
}
