import { createContext, use } from 'react';

import type { Runtime } from '@/runtime';
import type { Api } from '@/services/api/client';
import type { Services } from '@/services/services';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires an enclosing AppProviders.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useApi(): Api {
  return useRuntime().session.api;
}
