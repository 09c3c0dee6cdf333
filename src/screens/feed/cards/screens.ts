import { ShareCardScreen } from './ShareCardScreen';

export const cardScreens = { ShareCard: ShareCardScreen };
