// Usage: npm run simulator [-- <first port>]
import { createSampleSite } from './simulator/createSampleSite';
import { LOOPBACK_IP, serveDevice } from './simulator/serveDevice';

const DEFAULT_FIRST_PORT = 8750;

async function serveSampleSite(firstPort) {
  const devices = createSampleSite().devices.filter((device) => device.ip);
  process.stdout.write('Simulated devices, for "Add by IP". Press Ctrl+C to stop.\n\n');
  for (const [index, device] of devices.entries()) {
    const { port } = await serveDevice(device, firstPort + index);
    const { model, serial, description, password } = device;
    const passwordNote = password ? ` (password: ${password})` : '';
    const columns = [`${LOOPBACK_IP}:${port}`, model.padEnd(6), serial, description + passwordNote];
    process.stdout.write(`  ${columns.join('  ')}\n`);
  }
}

serveSampleSite(Number(process.argv[2] ?? DEFAULT_FIRST_PORT));
