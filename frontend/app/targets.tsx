export { default } from '@/components/targets/TargetsScreen';
