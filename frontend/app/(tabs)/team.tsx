export { default } from '@/components/team/TeamScreen';
