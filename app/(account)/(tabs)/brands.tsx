export { BrandsScreen as default } from '@/components/brands/BrandsScreen';
