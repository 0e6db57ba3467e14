import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const UTIS = { 'application/zip': 'public.zip-archive', 'image/png': 'public.png' };

/** Hands a temporary file to the share sheet under a name people can read. A browser downloads it. */
export async function shareFile(temporaryUri: string, name: string, mimeType: keyof typeof UTIS): Promise<void> {
  const named = new File(Paths.cache, name);
  if (temporaryUri !== named.uri) await new File(temporaryUri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType, UTI: UTIS[mimeType] });
}

/** Shares text as a message. A browser downloads it as a file with the name. */
export async function shareText(text: string, name: string): Promise<void> {
  await Share.share({ title: name, message: text });
}
