import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './pick-file';

export const withPickedFile: typeof Phone.withPickedFile = async (read) => {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  return picked && read(picked.uri).finally(() => URL.revokeObjectURL(picked.uri));
};
