export { default } from '@/components/creators/CreatorsScreen';
