import type { Stores } from '@leeward/core';
import { createContext } from 'react';

import type { Services } from '../services/types';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

/** True on the routes of the help flow, which need no way back into it. */
export const HelpFlowContext = createContext(false);
