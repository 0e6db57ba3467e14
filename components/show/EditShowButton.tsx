import { router } from 'expo-router';
import { IconButton } from '@/components/ui/Button';
import { editShowPage } from '@/constants/routes';
import { colour } from '@/constants/theme';

export function EditShowButton({ showId }: { showId: string }) {
  return (
    <IconButton
      label="Edit show"
      icon="create-outline"
      tint={colour.secondary}
      onPress={() => router.push(editShowPage(showId))}
    />
  );
}
