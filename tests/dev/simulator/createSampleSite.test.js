import { createSampleSite, SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { MODELS } from '@manufacturer/models';

test('the site has one device of every model', () => {
  const listModels = (entries) => entries.map(({ model }) => model).sort();
  expect(listModels(createSampleSite().devices)).toEqual(listModels(MODELS));
});

test('reassignIp hands an address to the spare module, and back', () => {
  const site = createSampleSite();
  const device = site.getDevice(SAMPLE_SERIALS.chillers);
  const { ip } = device;
  site.reassignIp(ip);
  expect(site.findHost(ip, 80)).toBe(site.spareModule);
  site.reassignIp(ip, device);
  expect(site.findHost(ip, 80)).toBe(device);
});
