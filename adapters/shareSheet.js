import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },

  /** The file stays in the cache directory, because Android's receiver reads it after this resolves. */
  async shareJsonFile({ fileName, json }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
