import type { ReactElement } from 'react';

import { useIsNarrowScreen } from '@/ui/theme';

import { SelectableText } from './SelectableText';

/** The lengths that fill about three lines at the size of a screen title. */
const MAX_LARGE_TITLE_LENGTH = { regular: 60, narrow: 32 };

interface DetailTitleProps {
  align?: 'center';
  children: string;
}

/** A title with a user's text. A long one is set smaller, so that it does not fill the screen. */
export function DetailTitle({ align, children }: DetailTitleProps): ReactElement {
  const maxLength = MAX_LARGE_TITLE_LENGTH[useIsNarrowScreen() ? 'narrow' : 'regular'];
  return (
    <SelectableText variant={children.length > maxLength ? 'heading' : 'title'} align={align}>
      {children}
    </SelectableText>
  );
}
