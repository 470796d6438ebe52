export { BrandPickerSheet as default } from '@/components/brands/BrandPickerSheet';
