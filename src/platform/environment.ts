import { createContext, useContext } from 'react';
import type { Config } from '@/config';
import type { Platform } from './types';

export interface Environment {
  config: Config;
  platform: Platform;
}

export const EnvironmentContext = createContext<Environment | null>(null);

function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('This component must be rendered inside Root');
  }
  return environment;
}

export function usePlatform(): Platform {
  return useEnvironment().platform;
}

export function useConfig(): Config {
  return useEnvironment().config;
}
