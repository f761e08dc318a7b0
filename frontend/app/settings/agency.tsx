export { default } from '@/components/settings/AgencyScreen';
