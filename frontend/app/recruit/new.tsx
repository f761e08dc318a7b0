export { default } from '@/components/recruits/NewRecruitScreen';
