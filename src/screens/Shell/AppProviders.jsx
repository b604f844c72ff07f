import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SheetHost } from '@components/organisms/SheetHost';
import { ToastHost } from '@components/organisms/ToastHost';
import { createDialogQueue, DialogContext } from '@context/DialogContext';
import { RuntimeContext } from '@context/RuntimeContext';
import { useSettings } from '@hooks/useSettings';
import { ThemeProvider } from '@themes/ThemeProvider';
import { DialogHost } from './DialogHost';
import { ResumeForcePrompt } from './ResumeForcePrompt';

function ThemedContent({ children }) {
  const { appearance } = useSettings();
  return (
    <ThemeProvider appearance={appearance}>
      <SheetHost>
        {children}
        <ResumeForcePrompt />
        <DialogHost />
        <ToastHost />
      </SheetHost>
    </ThemeProvider>
  );
}

export function AppProviders({ runtime, children }) {
  const [dialogQueue] = useState(createDialogQueue);
  return (
    <RuntimeContext value={runtime}>
      <DialogContext value={dialogQueue}>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemedContent>{children}</ThemedContent>
        </I18nextProvider>
      </DialogContext>
    </RuntimeContext>
  );
}
