import { ChapterScreen } from './screens/ChapterScreen';

export const knowledgeRoutes = { Chapter: ChapterScreen };
