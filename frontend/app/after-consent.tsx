export { default } from '@/components/portal/AfterConsentScreen';
