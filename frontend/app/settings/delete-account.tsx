export { default } from '@/components/settings/DeleteAccountScreen';
