export { default } from '@/components/coaching/EditNoteScreen';
