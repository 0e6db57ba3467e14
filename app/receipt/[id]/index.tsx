import { useLocalSearchParams } from 'expo-router';
import { ReceiptScreen } from '@/components/receipt/ReceiptScreen';

export default function Route() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReceiptScreen showId={id} />;
}
