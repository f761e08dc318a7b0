export { default } from '@/components/team/ActivityScreen';
