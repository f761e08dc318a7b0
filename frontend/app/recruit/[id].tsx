export { default } from '@/components/recruits/RecruitScreen';
