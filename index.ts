import { registerRootComponent } from 'expo';

import { launchApp } from '@/launchApp';
import { createNativeServices } from '@/services/native';

registerRootComponent(launchApp(createNativeServices()));
