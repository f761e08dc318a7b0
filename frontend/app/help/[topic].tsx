export { default } from '@/components/help/HelpTopicScreen';
