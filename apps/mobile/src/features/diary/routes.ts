import { DiaryExportScreen } from './screens/DiaryExportScreen';
import { EditEntryScreen } from './screens/EditEntryScreen';
import { EpisodeReviewScreen } from './screens/EpisodeReviewScreen';
import { InfluencesScreen } from './screens/InfluencesScreen';
import { LogEpisodeScreen } from './screens/LogEpisodeScreen';

export const diaryRoutes = {
  DiaryExport: DiaryExportScreen,
  EditEntry: EditEntryScreen,
  EpisodeReview: EpisodeReviewScreen,
  Influences: InfluencesScreen,
  LogEpisode: LogEpisodeScreen,
};
