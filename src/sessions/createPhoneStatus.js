import { createStore } from 'zustand/vanilla';

// A phone cannot tell whether a VPN or an unknown network reaches the controller, so it may try.
const LOCAL_NETWORK_TYPES = ['wifi', 'ethernet', 'vpn', 'unknown'];

/** A store of the app's foreground state and of the phone's network. */
export function createPhoneStatus({ appState, network }) {
  const store = createStore(() => ({
    isForeground: appState.getState() !== 'background',
    isOnLocalNetwork: true,
    isOffline: false,
    networkChangedAt: 0,
  }));

  function handleNetworkChange({ type }) {
    const isOnLocalNetwork = LOCAL_NETWORK_TYPES.includes(type);
    const hasChanged = isOnLocalNetwork !== store.getState().isOnLocalNetwork;
    store.setState({
      isOnLocalNetwork,
      isOffline: type === 'none',
      ...(hasChanged && { networkChangedAt: Date.now() }),
    });
  }

  /** Follows the phone until the returned function is called. */
  function followPhone() {
    const stopAppState = appState.subscribe((state) =>
      store.setState({ isForeground: state !== 'background' }),
    );
    const stopNetwork = network.subscribe(handleNetworkChange);
    return () => {
      stopAppState();
      stopNetwork();
    };
  }

  return { store, followPhone };
}
