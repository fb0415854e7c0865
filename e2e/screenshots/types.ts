import type { AppPage } from '../appPage';

/** A sequence of states that one launch of the app passes through. */
export interface ScreenshotFlow {
  name: string;
  scenarios: string[];
  runFlow: (app: AppPage, captureState: (stateName: string) => Promise<void>) => Promise<void>;
}
