import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { toast } from 'sonner-native';

import { AppProviders } from '@/components/AppProviders';
import { useRealtimeConnection } from '@/hooks/useRealtime';
import { createRuntime, type Runtime } from '@/runtime';
import type { User } from '@/store/session';

import { createUser } from './factories/users';
import { FakeApi } from './fakes/api';
import { createFakeServices } from './fakes/services';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  server?: FakeApi;
  services?: ReturnType<typeof createFakeServices>;
  /** Null renders signed out. */
  user?: User | null;
  params?: object;
}

function RealtimeConnection() {
  useRealtimeConnection();
  return null;
}

const runtimes: Runtime[] = [];

afterEach(() => {
  runtimes.splice(0).forEach((runtime) => runtime.driver.stop());
  act(() => void toast.dismiss());
});

/**
 * Renders one screen on fake services. `onNavigate` receives each navigation action that would
 * leave the screen.
 */
export async function renderScreen(Screen: ComponentType<never>, options: RenderOptions = {}) {
  const { server = new FakeApi(), user = createUser('manager'), params } = options;
  const services = options.services ?? createFakeServices(server);
  const runtime = createRuntime(services);
  runtimes.push(runtime);
  runtime.queryClient.setDefaultOptions({
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  if (user) await runtime.session.startSession('token-1', user);
  const onNavigate = jest.fn();

  render(
    <AppProviders runtime={runtime}>
      <RealtimeConnection />
      <NavigationContainer onUnhandledAction={onNavigate}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={Screen as ComponentType} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return { server, services, runtime, onNavigate };
}
