export { default } from '@/components/targets/LevelsScreen';
