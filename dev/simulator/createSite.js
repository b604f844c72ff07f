const FIRST_DHCP_HOST_NUMBER = 100;

/** The network and the radio neighborhood that the fake fetch and the fake BleManager reach. */
export function createSite({ devices, impostors = [], spareModule }) {
  const nodes = [...devices, ...impostors, ...(spareModule ? [spareModule] : [])];

  function findFreeIp(hostNumber = FIRST_DHCP_HOST_NUMBER) {
    const candidateIp = `192.168.1.${hostNumber}`;
    return nodes.some(({ ip }) => ip === candidateIp) ? findFreeIp(hostNumber + 1) : candidateIp;
  }

  /** Hands `ip` to `nextHolder`, as a DHCP server can. Its holder moves to a free address. */
  function reassignIp(ip, nextHolder = spareModule) {
    nodes.find((node) => node.ip === ip)?.setIp(findFreeIp());
    nextHolder.setIp(ip);
  }

  return {
    devices,
    impostors,
    spareModule,
    reassignIp,
    getDevice: (serial) => nodes.find((node) => node.serial === serial),
    getImpostor: (key) => impostors.find((impostor) => impostor.key === key),
    findHost: (ip, port) => nodes.find((node) => node.ip === ip && node.port === port),
    listPeripherals: () => nodes.filter((node) => node.bleId),
  };
}
