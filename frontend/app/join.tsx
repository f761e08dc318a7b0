export { default } from '@/components/team/JoinScreen';
