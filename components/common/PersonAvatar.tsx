import type { ReactElement } from 'react';

import type { Schemas } from '@/api';
import { usePhotoSource } from '@/api/images';
import { Avatar } from '@/ui/Avatar';

interface PersonAvatarProps {
  person: Pick<Schemas['Participant'], 'id' | 'displayName' | 'photoId'>;
  size?: number;
}

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  const photo = usePhotoSource(person.id, person.photoId);
  return <Avatar id={person.id} name={person.displayName} photo={photo} size={size} />;
}
