export { PitchHistoryScreen as default } from '@/components/pitch/PitchHistoryScreen';
