export { default } from '@/components/portal/FigureSourcesScreen';
