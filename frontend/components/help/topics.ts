import type { IconName } from '@/components/ui';

export const HELP_TOPICS = [
  { name: 'export', icon: 'cloud-download-outline', forAgents: false },
  { name: 'targets', icon: 'flag-outline', forAgents: false },
  { name: 'pace', icon: 'speedometer-outline', forAgents: true },
  { name: 'agents', icon: 'person-add-outline', forAgents: false },
  { name: 'morning', icon: 'sunny-outline', forAgents: true },
] as const satisfies { name: string; icon: IconName; forAgents: boolean }[];

export type HelpTopic = (typeof HELP_TOPICS)[number]['name'];
