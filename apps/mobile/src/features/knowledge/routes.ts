import { ChapterScreen } from './screens/ChapterScreen';
import { ChapterSearchScreen } from './screens/ChapterSearchScreen';

export const knowledgeRoutes = { Chapter: ChapterScreen, ChapterSearch: ChapterSearchScreen };
