const MINUTE_MS = 60_000;
const WORKDAYS = [1, 2, 3, 4, 5];

function createSlots(weekdays, start, end) {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

export const SAMPLE_SCHEDULES = [
  {
    name: 'Heating',
    slots: [
      ...createSlots([1, 2, 4], '06:00', '12:00'),
      ...createSlots([1, 2, 4], '13:30', '19:00'),
      ...createSlots([3], '06:00', '19:00'),
      ...createSlots([5], '06:00', '17:00'),
    ],
  },
  {
    name: 'Hot water',
    slots: [...createSlots(WORKDAYS, '05:00', '08:00'), ...createSlots(WORKDAYS, '16:00', '20:00')],
  },
  { name: 'Ventilation', slots: createSlots([2, 3, 4, 5], '07:00', '18:30') },
];

export const SAMPLE_WIFI_NETWORKS = [
  { ssid: 'Plant-Room', rssi: -44, password: 'boiler-house' },
  { ssid: 'L’Atelier', rssi: -58, password: 'clé-de-douze' },
  { ssid: 'GTB ', rssi: -63, password: 'trailing-space' },
  { ssid: 'Visitors', rssi: -71, password: '' },
  { ssid: 'BMS-Static', rssi: -77, password: 'static-only', hasDhcp: false },
  { ssid: 'Maintenance', rssi: -52, password: 'hidden-network', isHidden: true },
].map((network) => ({
  security: network.password ? 'wpa' : 'open',
  hasDhcp: true,
  isHidden: false,
  ...network,
}));

const formatPastTime = (ageMinutes) => new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();

function createEvent(ageMinutes, severity, source, message, { ackBy, ackDelayMinutes, active }) {
  return {
    occurredAt: formatPastTime(ageMinutes),
    severity,
    source,
    message,
    active: active ?? false,
    ackAt: ackBy ? formatPastTime(ageMinutes - ackDelayMinutes) : null,
    ackBy: ackBy ?? null,
  };
}

const createAck = (ackBy, ackDelayMinutes) => ({ ackBy, ackDelayMinutes });

export function createBoilerRoomEvents() {
  return [
    createEvent(7_410, 'info', 'Controller', 'Restart after power loss', createAck('JD', 95)),
    createEvent(5_830, 'alarm', 'Pump 2', 'Motor overload tripped', createAck('JD', 18)),
    createEvent(4_120, 'warning', 'Hot water', 'Tank below 50 °C for 2 hours', createAck('ML', 41)),
    createEvent(2_750, 'warning', 'Ventilation', 'Supply filter clogged', createAck('SR', 120)),
    createEvent(938, 'info', 'Heating', 'Schedule updated', createAck('ML', 1)),
    createEvent(147, 'warning', 'Primary loop', 'Loop pressure below 1.9 bar', {
      ...createAck('ML', 37),
      active: true,
    }),
    createEvent(4, 'alarm', 'Boiler 2', 'Burner lockout', { active: true }),
  ];
}

export function createMeterEvents() {
  return [
    createEvent(3_300, 'warning', 'Main incomer', 'Voltage dip on L2', createAck('SR', 52)),
    createEvent(1_260, 'info', 'Main incomer', 'New monthly demand peak', createAck('SR', 200)),
  ];
}
