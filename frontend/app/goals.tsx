export { default } from '@/components/targets/GoalsScreen';
