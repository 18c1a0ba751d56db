const SQLITE_DIRECTORY_NAME = 'expo-sqlite';
const POLL_INTERVAL_MS = 100;

/** A file cannot be opened for writing while an SQLite worker holds it. Aborting leaves its content unchanged. */
async function isDatabaseLocked(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(SQLITE_DIRECTORY_NAME, {
    create: true,
  });
  try {
    for await (const entry of directory.values()) {
      if (entry instanceof FileSystemFileHandle)
        await (await entry.createWritable()).abort();
    }
    return false;
  } catch (error) {
    if (
      error instanceof DOMException &&
      error.name === 'NoModificationAllowedError'
    )
      return true;
    throw error;
  }
}

/** After a reload, the previous page's worker can hold the database for a moment. So does another tab. */
export async function waitForDatabaseRelease(): Promise<void> {
  while (await isDatabaseLocked()) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
