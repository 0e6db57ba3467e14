import { Directory, File, Paths } from 'expo-file-system';
import type { SafetyCopies } from './backup-types';

const folder = () => new Directory(Paths.document, 'safety-copies');
const fileOf = (time: number) => new File(folder(), `${time}.zip`);

export const safetyCopies: SafetyCopies = {
  list: async () =>
    (folder().exists ? folder().list() : [])
      .filter(({ name }) => /^\d+\.zip$/.test(name))
      .map(({ name }) => parseInt(name, 10)),
  async keep(time, temporaryUri) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(fileOf(time));
  },
  lend: (time, read) => read(fileOf(time).uri),
  async remove(time) {
    const file = fileOf(time);
    if (file.exists) file.delete();
  },
};
