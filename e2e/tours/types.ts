import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import type { AppDriver } from '../support/AppDriver';

/** Called on each screen state, once the text of `readyKey` is visible. */
type VisitScreen = (name: string, readyKey: ParseKeys) => Promise<void>;

/** Walks through screens and their states, for screenshots and accessibility checks. */
export type Tour = (
  app: AppDriver,
  visitScreen: VisitScreen,
  office: Page,
) => Promise<void>;
