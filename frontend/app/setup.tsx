export { default } from '@/components/setup/SetupScreen';
