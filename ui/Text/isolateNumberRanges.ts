import { Children, type ReactNode } from 'react';

/** The Unicode blocks from Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const NUMBER_RANGE_PATTERN = /\d+(?:[.,:]\d+)*(?: ?[-–—] ?\d+(?:[.,:]\d+)*)+/g;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** After right-to-left text, the Unicode bidirectional algorithm shows "1694–1702" as "1702–1694". */
export function needsRangeIsolation(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text) && text.search(NUMBER_RANGE_PATTERN) !== -1;
}

/** Wraps each number range in the strings of `children` in a left-to-right isolate, if they need it. */
export function isolateNumberRanges(children: ReactNode): ReactNode {
  const nodes: ReactNode[] = Array.isArray(children) ? children : [children];
  if (!needsRangeIsolation(nodes.filter((node) => typeof node === 'string').join('')))
    return children;
  return Children.map(children, (node) =>
    typeof node === 'string'
      ? node.replace(NUMBER_RANGE_PATTERN, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_DIRECTIONAL_ISOLATE}`)
      : node,
  );
}
