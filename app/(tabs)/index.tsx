export { ShowScreen as default } from '@/components/show/ShowScreen';
