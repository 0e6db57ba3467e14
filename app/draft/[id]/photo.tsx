import { useLocalSearchParams } from 'expo-router';
import { PhotoScreen } from '@/components/photo/PhotoScreen';

export default function Route() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoScreen draftId={id} />;
}
