export { default } from '@/components/coaching/NoteScreen';
