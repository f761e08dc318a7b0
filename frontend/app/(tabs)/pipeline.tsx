export { default } from '@/components/recruits/PipelineScreen';
