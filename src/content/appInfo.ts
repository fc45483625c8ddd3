import { displayName, feedbackAddress } from '../../app.json';
import { version } from '../../package.json';

export const APP_NAME: string = displayName;
export const APP_VERSION: string = version;
export const FEEDBACK_ADDRESS: string = feedbackAddress;
