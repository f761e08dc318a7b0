export { default } from '@/components/team/AgentScreen';
