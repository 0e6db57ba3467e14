import { useLocalSearchParams } from 'expo-router';
import { EditShowScreen } from '@/components/show/EditShowScreen';

export default function Route() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditShowScreen showId={id} />;
}
