export { FiltersScreen as default } from '@/components/cards/FiltersScreen';
