import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { readEnvironment } from '@/config/environment';
import { createServices } from '@/services/createServices';
import { deviceAuthPersistence } from '@/services/authPersistence';
import { connectFirebase } from '@/services/firebase';

const environment = readEnvironment();
const firebaseClients = connectFirebase(environment.firebase, deviceAuthPersistence);
const services = createServices(firebaseClients, environment);

registerRootComponent(() => createElement(App, { services }));
