export { default } from '@/components/creators/CreatorScreen';
