import { DeviceLinkError } from '@services/deviceLink';

function waitUntilActive(appState) {
  return new Promise((resolve) => {
    if (appState.getState() === 'active') return resolve();
    const unsubscribe = appState.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

async function connectLink(linkFactory, endpoint, { signal, ...linkOptions }) {
  if (signal?.aborted) throw new DeviceLinkError('unreachable', 'The connection test was aborted');
  const { link, listeners } = linkFactory.createLink(endpoint, linkOptions);
  const closeLink = () => link.closeConnection();
  signal?.addEventListener('abort', closeLink);
  try {
    return { link, listeners, identity: await link.connect() };
  } catch (error) {
    await closeLink();
    throw error;
  } finally {
    signal?.removeEventListener('abort', closeLink);
  }
}

/**
 * Connects to `endpoint` (`{ transport, bleId }` or `{ transport, ip, port }`) outside any
 * session. `options` are `password`, `expectedSerial` and an abort `signal`. Resolves to
 * `{ link, listeners, identity }`; the caller closes the link or hands it to a session.
 */
export async function verifyEndpoint({ services, linkFactory }, endpoint, options) {
  await linkFactory.requirePermission(endpoint);
  let wasInterrupted = false;
  const unsubscribe = services.appState.subscribe(() => {
    wasInterrupted = true;
  });
  try {
    return await connectLink(linkFactory, endpoint, options);
  } catch (error) {
    // On iOS, the first request fails while the local-network permission prompt is open.
    if (!wasInterrupted || endpoint.transport !== 'ip' || options.signal?.aborted) throw error;
    await waitUntilActive(services.appState);
    return await connectLink(linkFactory, endpoint, options);
  } finally {
    unsubscribe();
  }
}
