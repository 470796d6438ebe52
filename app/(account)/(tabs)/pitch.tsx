export { ComposerScreen as default } from '@/components/pitch/ComposerScreen';
