import { MissingPage } from '@/components/ui/MissingPage';

export default function Route() {
  return <MissingPage thing="page" help="The link may be wrong or out of date." />;
}
