import { useLocalSearchParams } from 'expo-router';
import { ShareReceiptScreen } from '@/components/receipt/ShareReceiptScreen';

export default function Route() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShareReceiptScreen showId={id} />;
}
