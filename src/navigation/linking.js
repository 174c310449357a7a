import { STACK_SCREENS, TABS } from './routes.js';
import { LINK_SCHEME } from '../config/links.js';
import { TAB_ROOT } from '../utils/navigation.js';

const stackPaths = Object.fromEntries(STACK_SCREENS.map(({ name, path }) => [name, path]));

const tabPaths = Object.fromEntries(
  TABS.map(({ name }) => [
    name,
    { path: name, initialRouteName: TAB_ROOT, screens: { [TAB_ROOT]: '', ...stackPaths } },
  ]),
);

export function createLinking(webBasePath) {
  return {
    prefixes: [`${LINK_SCHEME}://`],
    config: {
      path: webBasePath,
      screens: {
        Welcome: 'welcome',
        Code: 'code',
        Onboarding: 'start',
        Terms: 'terms',
        Privacy: 'privacy',
        Help: 'help',
        DeleteAccount: 'delete-account',
        Main: { screens: tabPaths },
      },
    },
  };
}
