import { SessionDetailScreen } from './SessionDetailScreen';

export const analysisScreens = { SessionDetail: SessionDetailScreen };
