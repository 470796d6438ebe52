export { ArchivedScreen as default } from '@/components/pipeline/ArchivedScreen';
