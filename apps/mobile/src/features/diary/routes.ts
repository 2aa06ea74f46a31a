import { LogEpisodeScreen } from './screens/LogEpisodeScreen';

export const diaryRoutes = { LogEpisode: LogEpisodeScreen };
