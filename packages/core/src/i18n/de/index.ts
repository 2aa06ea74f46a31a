import { account } from './account';
import { backup } from './backup';
import { breathing } from './breathing';
import { chat } from './chat';
import { common } from './common';
import { community } from './community';
import { diary } from './diary';
import { diaryExport } from './diaryExport';
import { emergency } from './emergency';
import { exposureHierarchy } from './exposureHierarchy';
import { help } from './help';
import { home } from './home';
import { influences } from './influences';
import { insights } from './insights';
import { interoceptiveExposure } from './interoceptiveExposure';
import { knowledge } from './knowledge';
import { lock } from './lock';
import { measures } from './measures';
import { meditation } from './meditation';
import { moderation } from './moderation';
import { points } from './points';
import { program } from './program';
import { settings } from './settings';
import { therapistSummary } from './therapistSummary';

export const de = {
  account,
  backup,
  breathing,
  chat,
  common,
  community,
  diary,
  diaryExport,
  emergency,
  exposureHierarchy,
  help,
  home,
  influences,
  insights,
  interoceptiveExposure,
  knowledge,
  lock,
  measures,
  meditation,
  moderation,
  points,
  program,
  settings,
  therapistSummary,
};
