import { useEffect } from 'react';
import { useStore } from 'zustand';

/** The record `id` of `repository`, loaded on demand; undefined while it loads. */
export function useRecord(repository, id) {
  useEffect(() => {
    repository.loadRecord(id);
  }, [repository, id]);
  return useStore(repository.store, (records) => records[id]);
}
