// react-native-fs in memory, with the rules of iOS, which is the stricter platform: a target must
// not exist, and its directory must.

const contentsByPath = new Map();
const directories = new Set();

function writeNewFile(path, contents) {
  if (contentsByPath.has(path)) throw new Error(`EEXIST: ${path}`);
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) throw new Error(`ENOENT: ${path}`);
  contentsByPath.set(path, contents);
}

async function exists(path) {
  return contentsByPath.has(path) || directories.has(path);
}

async function copyFile(sourcePath, targetPath) {
  if (!contentsByPath.has(sourcePath)) throw new Error(`ENOENT: ${sourcePath}`);
  writeNewFile(targetPath, contentsByPath.get(sourcePath));
}

module.exports = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  exists,
  copyFile,
  async mkdir(path) {
    for (let parent = path; parent; parent = parent.slice(0, parent.lastIndexOf('/')))
      directories.add(parent);
  },
  async moveFile(sourcePath, targetPath) {
    await copyFile(sourcePath, targetPath);
    contentsByPath.delete(sourcePath);
  },
  async unlink(path) {
    if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
    for (const entries of [contentsByPath, directories])
      for (const entryPath of entries.keys())
        if (`${entryPath}/`.startsWith(`${path}/`)) entries.delete(entryPath);
  },

  // The members below are for tests, and are not part of the library.
  contentsByPath,
  writeNewFile,
  resetFileSystem() {
    contentsByPath.clear();
    directories.clear();
  },
};
