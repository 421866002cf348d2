import { App } from '@quiltday/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { mountPanel } from './panel/mountPanel';
import { devServices } from './services/devServices';
import { waitForTabLock } from './services/tabLock';

void waitForTabLock().then(() => {
  registerRootComponent(() => createElement(App, { services: devServices }));
  mountPanel();
});
