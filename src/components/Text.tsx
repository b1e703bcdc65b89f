import type { ReactElement } from 'react';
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

export function Text({
  variant = 'body',
  color = 'text',
  font,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
