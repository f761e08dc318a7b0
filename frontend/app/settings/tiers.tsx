export { default } from '@/components/targets/TierSettingsScreen';
