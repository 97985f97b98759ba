import type { Schemas } from '@/api';
import type { IconName } from '@/ui/Icon';
import type { Hue } from '@/ui/theme';

export const CATEGORY_STYLES: Record<
  Schemas['NotificationCategory'],
  { icon: IconName; hue: Hue }
> = {
  proposals: { icon: 'description', hue: 'mint' },
  tasks: { icon: 'campaign', hue: 'orange' },
  matching_tasks: { icon: 'sparkles-fill', hue: 'mint' },
  messages: { icon: 'chat_bubble', hue: 'sky' },
  similar_ideas: { icon: 'lightbulb-fill', hue: 'amber' },
  collaborations: { icon: 'handshake', hue: 'mint' },
  reviews: { icon: 'star-fill', hue: 'amber' },
  network: { icon: 'person_add', hue: 'iris' },
  moderation: { icon: 'shield', hue: 'plum' },
};
