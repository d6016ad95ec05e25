import type { ComponentProps } from 'react';

import { COMPACT_MAX_FONT_SCALE } from '../../theme/dimensions';
import { AppText } from './AppText';

interface FittedTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** The label of a control with a fixed width. It shrinks instead of breaking inside a word. */
export function FittedText(textProps: FittedTextProps) {
  return (
    <AppText
      numberOfLines={textProps.children.split(' ').length}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
