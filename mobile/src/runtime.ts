import { createRuntime } from './reducers/store';
import { createServices } from './services/createServices';

/** The running app's store and services, shared by its screens and background tasks. */
export const runtime = createRuntime(createServices);
