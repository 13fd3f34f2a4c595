// Preloaded into a server: once the file that FULL_DISK_FLAG names exists, the database's log cannot be written.
const fs = process.getBuiltinModule('node:fs');

const { openSync, writeSync } = fs;
const paths = new Map();

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};

fs.writeSync = (descriptor, ...rest) => {
  if (paths.get(descriptor)?.includes('pg_wal') && fs.existsSync(process.env.FULL_DISK_FLAG))
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  return writeSync(descriptor, ...rest);
};
