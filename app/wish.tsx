import { useLocalSearchParams } from 'expo-router';
import { WishScreen } from '@/components/wishlist/WishScreen';

export default function Route() {
  const { id, folder } = useLocalSearchParams<{ id?: string; folder?: string }>();
  return <WishScreen itemId={id} folderId={folder} />;
}
