export { PaywallSheet as default } from '@/components/paywall/PaywallSheet';
