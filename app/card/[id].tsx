import { useLocalSearchParams } from 'expo-router';
import { CardDetailScreen } from '@/components/card/CardDetailScreen';

export default function Route() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CardDetailScreen cardId={id} />;
}
