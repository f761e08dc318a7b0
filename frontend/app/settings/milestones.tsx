export { default } from '@/components/milestones/MilestoneSettingsScreen';
