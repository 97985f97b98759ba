import type { ReactElement } from 'react';

import type { Schemas } from '@/api';
import { usePhotoSource } from '@/api/images';
import { Avatar } from '@/ui/Avatar';
import { MASKED_NAME } from '@/utils/formatNameAsObject';

interface PersonAvatarProps {
  person: Pick<Schemas['Participant'], 'id' | 'displayName' | 'photoId'>;
  size?: number;
}

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  const photo = usePhotoSource(person.id, person.photoId);
  const id = person.displayName === MASKED_NAME ? null : person.id;
  return <Avatar id={id} name={person.displayName} photo={photo} size={size} />;
}
