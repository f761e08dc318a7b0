export { default } from '@/components/imports/ImportScreen';
