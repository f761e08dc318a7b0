export { default } from '@/components/recruits/EditRecruitScreen';
