/** The keys of `disk` under `keyPrefix`, as a storage whose writes fail while the disk is full. */
export function createFakeStorage({ disk, phone, keyPrefix }) {
  return {
    getItem: (key) => disk.getItem(keyPrefix + key),
    removeItem: (key) => disk.removeItem(keyPrefix + key),
    async setItem(key, value) {
      if (phone.getState().isDiskFull) throw new Error('No space left on device');
      await disk.setItem(keyPrefix + key, value);
    },
    async getAllKeys() {
      const keys = await disk.getAllKeys();
      return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },
  };
}
