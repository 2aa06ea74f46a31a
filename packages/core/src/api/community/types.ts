import type { Locale } from '../../domain/locale';
import type { operations } from '../generated/schema';
import type { ApiSchemas } from '../schemas';

type QueryOf<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export interface RoomListener {
  onFrame: (frame: ApiSchemas['SocketServerFrame']) => void;
  /** The socket is down until the next frame. It reconnects by itself. */
  onDisconnect: () => void;
}

export interface AccountApi {
  getProfile: () => Promise<ApiSchemas['Profile']>;
  updateProfile: (request: ApiSchemas['UpdateProfileRequest']) => Promise<ApiSchemas['Profile']>;
  setPassword: (request: ApiSchemas['SetPasswordRequest']) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  listBlockedUsers: () => Promise<ApiSchemas['BlockedUser'][]>;
  blockUser: (userId: string) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
}

export interface ForumApi {
  listThreads: (query: QueryOf<'listThreads'>) => Promise<ApiSchemas['ThreadPage']>;
  getThread: (threadId: number) => Promise<ApiSchemas['Thread']>;
  createThread: (request: ApiSchemas['CreateThreadRequest']) => Promise<ApiSchemas['Thread']>;
  listReplies: (threadId: number, query: QueryOf<'listReplies'>) => Promise<ApiSchemas['ReplyPage']>;
  createReply: (threadId: number, request: ApiSchemas['CreateReplyRequest']) => Promise<ApiSchemas['Reply']>;
}

export interface ChatApi {
  listMessages: (roomId: string, query: QueryOf<'listMessages'>) => Promise<ApiSchemas['MessagePage']>;
  createMessage: (request: ApiSchemas['CreateMessageRequest']) => Promise<ApiSchemas['Message']>;
  /** Returns the function that ends the subscription. */
  subscribeToRoom: (roomId: string, listener: RoomListener) => () => void;
}

export interface ModerationApi {
  deletePost: (target: ApiSchemas['TargetRequest']) => Promise<void>;
  createReport: (request: ApiSchemas['CreateReportRequest']) => Promise<ApiSchemas['Report']>;
  listQueue: (query: QueryOf<'listQueue'>) => Promise<ApiSchemas['QueuePage']>;
  hidePost: (target: ApiSchemas['TargetRequest']) => Promise<void>;
  dismissReports: (target: ApiSchemas['TargetRequest']) => Promise<void>;
  muteAuthor: (request: ApiSchemas['MuteAuthorRequest']) => Promise<ApiSchemas['Mute']>;
  pinThread: (request: ApiSchemas['PinThreadRequest']) => Promise<void>;
}

/** The calls that carry a token. */
export type MemberApi = AccountApi & ForumApi & ChatApi & ModerationApi;

export interface CommunityApi {
  listCategories: (locale: Locale) => Promise<ApiSchemas['Category'][]>;
  listRooms: (locale: Locale) => Promise<ApiSchemas['Room'][]>;
  sendCode: (request: ApiSchemas['SendCodeRequest']) => Promise<void>;
  verifyCode: (request: ApiSchemas['VerifyCodeRequest']) => Promise<ApiSchemas['Session']>;
  signInWithPassword: (request: ApiSchemas['PasswordSignInRequest']) => Promise<ApiSchemas['Session']>;
  getPrivacyPolicyUrl: (locale: Locale) => string;
  /** `onTokenRejected` is called before a call rejects with `not_authenticated`. */
  createMemberApi: (token: string, onTokenRejected?: () => void) => MemberApi;
}
