import { registerRootComponent } from 'expo';
import { createNativeServices } from '@services/native/createNativeServices';
import { App } from './src/App';

const services = createNativeServices();

registerRootComponent(function FerruleApp() {
  return <App services={services} />;
});
