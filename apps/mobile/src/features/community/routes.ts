import { AccountScreen } from './account/AccountScreen';
import { BlockedUsersScreen } from './account/BlockedUsersScreen';
import { GuidelinesScreen } from './account/GuidelinesScreen';
import { SignInScreen } from './account/SignInScreen';
import { RoomScreen } from './chat/RoomScreen';
import { NewThreadScreen } from './forum/NewThreadScreen';
import { ThreadScreen } from './forum/ThreadScreen';
import { ModerationQueueScreen } from './moderation/ModerationQueueScreen';

export const communityRoutes = {
  Account: AccountScreen,
  BlockedUsers: BlockedUsersScreen,
  Guidelines: GuidelinesScreen,
  ModerationQueue: ModerationQueueScreen,
  NewThread: NewThreadScreen,
  Room: RoomScreen,
  SignIn: SignInScreen,
  Thread: ThreadScreen,
};
