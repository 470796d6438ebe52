export { SparksScreen as default } from '@/components/sparks/SparksScreen';
