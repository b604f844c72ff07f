/** What is printed on each label, and the text that the fake recognizer returns for it. */
export const SAMPLE_LABELS = {
  clean: {
    brand: 'FERRULE',
    code: 'FC-300',
    lines: ['Plant controller', 'S/N 00C41F77'],
    recognizedText: 'FERRULE\nFC-300\nPlant controller\nS/N 00C41F77',
  },
  misread: {
    brand: 'FERRULE',
    code: 'IO-8DI',
    lines: ['8 digital inputs', 'S/N 1A2B5093'],
    isWorn: true,
    recognizedText: 'FERRULE\n10–8Dl\n8 digitaI inputs\nS/N 1A2B5O93',
  },
  twoCodes: {
    brand: 'FERRULE',
    code: 'IO-16',
    lines: ['Extension for FC-200', 'S/N 1A2B3C4D'],
    recognizedText: 'FERRULE\nIO-16\nExtension for FC-200\nS/N 1A2B3C4D',
  },
  otherMaker: {
    brand: 'OTHER MAKER',
    code: 'IO-80',
    lines: ['Valve actuator', 'Made 2024-10-16'],
    recognizedText: 'OTHER MAKER\nIO-80\nValve actuator\nMade 2024-10-16',
  },
};
