import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Conversation } from '@/components/chat/Conversation';

export default function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Conversation key={id} threadId={id} />;
}
