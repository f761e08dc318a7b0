export { default } from '@/components/coaching/NewNoteScreen';
