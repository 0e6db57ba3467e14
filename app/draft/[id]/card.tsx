import { useLocalSearchParams } from 'expo-router';
import { CardFormScreen } from '@/components/card/CardFormScreen';

export default function Route() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CardFormScreen draftId={id} />;
}
