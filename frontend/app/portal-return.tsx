export { default } from '@/components/portal/PortalReturnScreen';
