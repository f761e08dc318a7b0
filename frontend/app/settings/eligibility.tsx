export { default } from '@/components/recruits/EligibilitySettingsScreen';
