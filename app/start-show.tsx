import { useLocalSearchParams } from 'expo-router';
import { StartShowScreen } from '@/components/show/StartShowScreen';

export default function Route() {
  const { wish } = useLocalSearchParams<{ wish?: string }>();
  return <StartShowScreen wishId={wish} />;
}
