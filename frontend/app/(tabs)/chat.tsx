export { default } from '@/components/chat/ChatScreen';
