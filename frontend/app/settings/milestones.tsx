export { default } from '@/components/today/MilestoneSettingsScreen';
