export { default } from '@/components/settings/NameScreen';
