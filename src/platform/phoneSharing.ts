import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../ports/device';

/** On Android the cache is the only private folder that react-native-share can expose. */
const FOLDER = `${CachesDirectoryPath}/exports`;

async function clearCache() {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}

export const phoneSharing: Sharing = {
  async shareCsv(fileName, text) {
    // The last export goes only now: the app it was shared with reads it after the sheet has closed.
    await clearCache();
    await mkdir(FOLDER);
    const path = `${FOLDER}/${fileName}`;
    await writeFile(path, text, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: 'text/csv',
      failOnCancel: false,
    });
  },
  clearCache,
};
