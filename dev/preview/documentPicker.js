import { chooseFile } from './chooseFile';

export const documentPicker = {
  async pickCsvFile() {
    const file = await chooseFile('');
    return file && { name: file.name, byteCount: file.size, filePart: file };
  },
};
