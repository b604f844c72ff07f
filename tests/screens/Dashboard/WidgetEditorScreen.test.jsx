import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressControl, setPhoneState } from '@tests/support/renderApp';
import { openDashboard } from './openDashboard';

async function openVariableList() {
  const environment = await openDashboard({ widgets: [], values: { RETURN_TEMP: 47.5 } });
  await pressControl('Add widget');
  return environment;
}

async function openWidgetForm(variableName) {
  const environment = await openVariableList();
  await pressControl(new RegExp(variableName));
  return environment;
}

test('the first widget is added from the empty state and shows its value', async () => {
  await openWidgetForm('Return temperature');

  await fillField('Title', 'Return');
  await pressControl('Add to dashboard');

  expect(screen.getByRole('button', { name: 'Edit dashboard' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Return, 47.5 °C')).toBeOnTheScreen();
});

test('a gauge is stored with its range and its variable', async () => {
  const { loadStoredWidgets } = await openWidgetForm('Return temperature');

  await pressControl('Gauge', 'radio');
  await fillField('Minimum', '20,5');
  await pressControl('Add to dashboard');

  expect(await loadStoredWidgets()).toMatchObject([
    { type: 'gauge', min: 20.5, max: 90, variable: { ref: 'RETURN_TEMP', unit: '°C' } },
  ]);
});

test.each([
  ['Pump 2', 'binary'],
  ['Active alarms', 'alarmCount'],
])('%s can only become a widget of type %s', async (variableName, type) => {
  const { loadStoredWidgets } = await openWidgetForm(variableName);
  expect(screen.queryByRole('radio')).toBeNull();

  await pressControl('Add to dashboard');

  expect(await loadStoredWidgets()).toMatchObject([{ type }]);
});

test('a search narrows the variable list', async () => {
  await openVariableList();

  await fillField('Search variables', ' HOT-water ');

  expect(screen.getByText('Hot water tank')).toBeOnTheScreen();
  expect(screen.queryByText('Flow temperature')).toBeNull();
});

test('the variable list is read once per connection', async () => {
  const { listRequests } = await openVariableList();

  await pressControl('Back');
  await pressControl('Add widget');

  expect(listRequests('listVariables')).toHaveLength(1);
});

test('a typed range survives a change of type', async () => {
  await openWidgetForm('Return temperature');

  await fillField('Maximum', '70');
  await pressControl('Trend', 'radio');

  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('70');
});

test('a reversed range is refused beside its field', async () => {
  const { loadStoredWidgets } = await openWidgetForm('Return temperature');

  await fillField('Maximum', '-5');
  await pressControl('Add to dashboard');

  expect(screen.getByText('Must be above the minimum.')).toBeOnTheScreen();
  expect(await loadStoredWidgets()).toEqual([]);
});

test('a double tap adds one widget', async () => {
  const { loadStoredWidgets } = await openWidgetForm('Pump 2');

  const button = screen.getByRole('button', { name: 'Add to dashboard' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(300);

  expect(await loadStoredWidgets()).toHaveLength(1);
});

test('a failed save is shown and keeps the form', async () => {
  const environment = await openWidgetForm('Pump 2');
  await fillField('Title', 'Standby pump');
  await setPhoneState(environment, { isDiskFull: true });

  await pressControl('Add to dashboard');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Standby pump', { hidden: true })).toBeOnTheScreen();
});

test('leaving with a typed title asks first', async () => {
  await openWidgetForm('Pump 2');
  await fillField('Title', 'Standby pump');

  await pressControl('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('an edited widget keeps its position', async () => {
  const { loadStoredWidgets } = await openDashboard();
  await pressControl('Edit dashboard');
  await pressControl('Edit Outdoor air');

  await fillField('Title', 'Outside');
  await pressControl('Save');

  const titles = (await loadStoredWidgets()).map(({ title }) => title);
  expect(titles.slice(0, 3)).toEqual(['Flow temperature', 'Outside', 'Pump 1']);
});
