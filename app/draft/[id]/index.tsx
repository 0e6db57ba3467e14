import { useLocalSearchParams } from 'expo-router';
import { DealScreen } from '@/components/deal/DealScreen';

export default function Route() {
  const { id, check } = useLocalSearchParams<{ id: string; check?: string }>();
  return <DealScreen draftId={id} showProblems={Boolean(check)} />;
}
