import type { ReactElement } from 'react';

import { Column, Row } from '@/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

const BUBBLES = [
  { justify: 'flex-start', width: 220, height: 66 },
  { justify: 'flex-end', width: 180, height: 44 },
  { justify: 'flex-start', width: 140, height: 44 },
  { justify: 'flex-end', width: 220, height: 66 },
] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <Column grow justify="flex-end">
      <Skeleton>
        {BUBBLES.map(({ justify, width, height }, index) => (
          <Row key={index} justify={justify}>
            <SkeletonBlock width={width} height={height} radius="card" />
          </Row>
        ))}
      </Skeleton>
    </Column>
  );
}
