import '@expo/metro-runtime';
// Sets up `import()`, with which the start fetches a language.
import 'expo';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { startTransition, useEffect, type ReactElement } from 'react';
import { startUp } from '@/components/shell/start-up';
import routeFiles from '@/generated/routes.json';
import { fetchLaterScreensWhenIdle, laterScreen } from './later-screens';

// The first download holds the layouts, Welcome and Today. The router's own `asyncRoutes` would put whatever two
// screens share into it as well, which is nearly everything.
const first = require.context('../app', true, /(_layout|^\.\/(index|welcome|\(tabs\)\/today))\.tsx$/);

const routes = Object.assign(
  (file: string) => (first.keys().includes(file) ? first(file) : { default: laterScreen(file) }),
  first,
  { keys: (): string[] => routeFiles },
);

function WebApp(): ReactElement {
  useEffect(fetchLaterScreensWhenIdle, []);
  return <ExpoRoot context={routes} />;
}

// The first calls leave before the router is loaded, and a transition lets their answers in while it draws.
startUp();
setTimeout(() => startTransition(() => registerRootComponent(WebApp)));
