import { exportReport, readSharedText } from '@tests/screens/Report/reportHarness';
import { advanceTime, pressControl, renderSampleApp } from '@tests/support/renderApp';

test('three points marked OK export as a CSV file with a header and three rows', async () => {
  const environment = await renderSampleApp({ deviceName: 'Roof chillers' });
  await pressControl('Next untested');
  for (let pointCount = 0; pointCount < 3; pointCount += 1) {
    await advanceTime(1000);
    await pressControl('Mark OK and go to next');
  }
  await pressControl('Back');
  await pressControl('Report');

  await exportReport('CSV');

  expect(environment.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  expect(readSharedText(environment).trimEnd().split('\r\n')).toEqual([
    'Channel,Kind,Label,Unit,Coefficient a,Coefficient b,Value,Status',
    '1,DI,DI 1,,,,Off,OK',
    '2,DI,DI 2,,,,On,OK',
    '3,DI,DI 3,,,,On,OK',
  ]);
});
