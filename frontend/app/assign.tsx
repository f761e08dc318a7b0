export { default } from '@/components/team/AssignScreen';
