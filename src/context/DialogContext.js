import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

/** Questions that wait for the user, shown one at a time by DialogHost. */
export function createDialogQueue() {
  const store = createStore(() => ({ dialogs: [] }));
  let dialogCount = 0;

  function askQuestion(content) {
    dialogCount += 1;
    const id = dialogCount;
    return new Promise((resolve) => {
      function submitAnswer(value) {
        store.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((dialog) => dialog.id !== id),
        }));
        resolve(value);
      }
      store.setState(({ dialogs }) => ({
        dialogs: [...dialogs, { ...content, id, submitAnswer }],
      }));
    });
  }

  return { store, askQuestion };
}

export const DialogContext = createContext(null);
